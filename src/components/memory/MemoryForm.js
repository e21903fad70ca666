import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memoryOf } from '../../domain/memories';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { useCalendar, useSummerRecord } from '../../hooks/useChild';
import { useDraft } from '../../hooks/useDraft';
import { useOverlay } from '../../hooks/useOverlay';
import { draftIds } from '../../services/drafts';
import { choosePhoto, photoBeingEdited, removePhoto, saveMemory } from '../../services/memories';
import Dialog from '../common/Dialog';
import FormPage from '../common/FormPage';
import Hint from '../common/Hint';
import TextField from '../common/TextField';
import { useLeaveGuard } from '../common/useLeaveGuard';
import PhotoChooser from './PhotoChooser';

export default function MemoryForm({ child, year }) {
  const { t } = useTranslation();
  const app = useApp();
  const present = useOverlay();
  const place = { childId: child.id, year };
  const { label } = useCalendar(child).summer(year);
  const record = useSummerRecord(child, year);
  const { photoPath, ...saved } = memoryOf(record);
  const draft = useDraft({ id: draftIds.memory(child.id, year), childId: child.id, saved });
  const photo = useJournal((state) => photoBeingEdited(state.drafts, place, record));
  const [preparation, setPreparation] = useState(null);
  const isPreparing = preparation !== null;
  const isChanged = draft.isChanged || photo !== photoPath;
  const { run, attempt, fieldOf } = useAction();
  const picking = useAction();
  // A photo that is still on its way into the draft is discarded when it gets there.
  const discard = () => Promise.allSettled([preparation]).then(draft.discard);
  const finish = useLeaveGuard({ isChanged: isChanged || isPreparing, discard });

  async function explainRefusal(error) {
    if (error.key !== 'errors.photoDenied') throw error;
    const agreed = await present(Dialog, {
      title: t('memory.accessTitle'),
      message: t(error.key),
      confirm: t('memory.openSettings'),
    });
    if (agreed) await app.device.openSettings();
  }

  async function choose() {
    // Android may end the app while its picker is open.
    await draft.flush();
    const work = choosePhoto(app, place, () => setPreparation(work));
    await work.finally(() => setPreparation(null)).catch(explainRefusal);
  }

  const save = () => draft.saveWith((values) => saveMemory(app, { ...place, ...values }));

  return (
    <FormPage
      title={t('memory.name')}
      isBusy={isPreparing}
      onSave={() => attempt(() => finish(save))}
    >
      {draft.wasRestored && isChanged && (
        <Hint icon="create-outline" message={t('forms.draftRestored')} />
      )}
      <PhotoChooser
        photo={photo}
        label={t('memory.photo', { year: label })}
        isPreparing={isPreparing}
        onChoose={() => picking.attempt(choose)}
        onRemove={() => run(() => removePhoto(app, place))}
      />
      <TextField label={t('memory.title')} {...fieldOf(draft, 'memoryTitle')} />
      <TextField
        label={t('memory.story')}
        placeholder={t('memory.storyHint')}
        height={170}
        {...fieldOf(draft, 'memoryStory')}
      />
    </FormPage>
  );
}
