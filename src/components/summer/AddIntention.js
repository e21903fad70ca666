import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useDraft } from '../../hooks/useDraft';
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

  const add = () =>
    attempt(async () => {
      await draft.saveWith(({ text }) => addIntention(app, { childId, year, text, typed: true }));
      draft.reset();
    });

  return (
    <TextField
      bare
      label={t('intentions.addOwn')}
      placeholder={t('intentions.addOwn')}
      disabled={disabled}
      enterKeyHint="done"
      blurOnSubmit={false}
      onSubmitEditing={add}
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
