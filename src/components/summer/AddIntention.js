import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useDraft } from '../../hooks/useDraft';
import { useSteady } from '../../hooks/useSteady';
import { draftIds } from '../../services/drafts';
import { addIntention } from '../../services/intentions';
import RoundButton from '../common/RoundButton';
import TextField from '../common/TextField';

export default function AddIntention({ childId, year, disabled }) {
  const { t } = useTranslation();
  const app = useApp();
  const draft = useDraft({
    id: draftIds.newIntention(childId, year),
    childId,
    saved: { text: '' },
  });
  const { attempt, fieldOf } = useAction();

  // What is typed while one is being saved is the start of the next.
  const clear = useSteady((added) => {
    const next = draft.values.text.replace(added, '');
    if (next) draft.change('text', next);
    else draft.reset();
  });

  const add = () =>
    attempt(async () => {
      await draft.saveWith(({ text }) => addIntention(app, { childId, year, text, typed: true }));
      clear(draft.values.text);
    });

  return (
    <TextField
      bare
      label={t('intentions.addOwn')}
      placeholder={t('intentions.addOwn')}
      disabled={disabled}
      enterKeyHint="done"
      blurOnSubmit={false}
      onSubmitEditing={draft.values.text ? add : Keyboard.dismiss}
      {...fieldOf(draft, 'text')}
    >
      <RoundButton
        icon="add-circle"
        size={28}
        tone="accent"
        label={t('intentions.add')}
        disabled={disabled}
        onPress={add}
      />
    </TextField>
  );
}
