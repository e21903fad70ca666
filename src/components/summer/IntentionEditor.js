import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useDraft } from '../../hooks/useDraft';
import { useLastChance } from '../../hooks/useLastChance';
import { draftIds } from '../../services/drafts';
import { rewordIntention } from '../../services/intentions';
import RoundButton from '../common/RoundButton';
import TextField from '../common/TextField';

/**
 * Saves whenever the parent turns away. Words that cannot be saved wait as a draft, and an emptied
 * field leaves the intention as it was.
 */
export default function IntentionEditor({ intention, childId, onDone, onDelete }) {
  const { t } = useTranslation();
  const app = useApp();
  const { id, text } = intention;
  const draft = useDraft({ id: draftIds.intention(id), childId, saved: { text } });
  const { run, fieldOf } = useAction();

  function save() {
    if (!draft.values.text.trim()) draft.discard();
    // Saving untouched words again could undo what a merge has brought meanwhile.
    if (!draft.isUnsaved()) return true;
    return run(() => draft.saveWith((values) => rewordIntention(app, id, values)));
  }

  const finish = async () => (await save()) && onDone();
  useLastChance(save);

  /** Saves first, so that Undo brings back the new words. */
  async function remove() {
    await save();
    onDelete();
  }

  return (
    <TextField
      bare
      label={t('intentions.field')}
      autoFocus={!draft.wasRestored}
      enterKeyHint="done"
      onSubmitEditing={finish}
      onBlur={save}
      {...fieldOf(draft, 'text')}
    >
      <RoundButton
        icon="trash-outline"
        tone="danger"
        label={t('intentions.delete', { text })}
        onPress={remove}
      />
      <RoundButton
        icon="checkmark-circle"
        size={28}
        tone="accent"
        label={t('common.done')}
        onPress={finish}
      />
    </TextField>
  );
}
