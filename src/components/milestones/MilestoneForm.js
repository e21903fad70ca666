import { useTranslation } from 'react-i18next';
import { startingDayIn } from '../../domain/calendar';
import { isRealDay, monthsOld } from '../../domain/days';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useCalendar } from '../../hooks/useChild';
import { useDraft } from '../../hooks/useDraft';
import { say } from '../../hooks/useSnack';
import { useToday } from '../../hooks/useToday';
import { milestoneDraftId, removeMilestone, saveMilestone } from '../../services/milestones';
import Button from '../common/Button';
import DateField from '../common/DateField';
import FormPage from '../common/FormPage';
import Hint from '../common/Hint';
import TextField from '../common/TextField';
import { useLeaveGuard } from '../common/useLeaveGuard';
import IdeaChips from './IdeaChips';

/** Edits `milestone`, or adds one: today, or in the chapter of `year`. */
export default function MilestoneForm({ child, milestone, year }) {
  const { t } = useTranslation();
  const app = useApp();
  const today = useToday();
  const calendar = useCalendar(child);
  const ids = { id: milestone?.id, childId: child.id };
  const firstDay = calendar.isOpen(year)
    ? startingDayIn(calendar.summer(year), child.birthDate, today)
    : today;
  const { date = firstDay, title = '', note = '' } = milestone ?? {};
  const draft = useDraft({
    id: milestoneDraftId(ids),
    childId: child.id,
    saved: { date, title, note },
    alwaysKept: milestone ? [] : ['date'],
  });
  const { attempt, fieldOf } = useAction();
  const finish = useLeaveGuard(draft);
  const day = isRealDay(draft.values.date) ? draft.values.date : date;
  const chapter = calendar.summer(calendar.chapterOf(day));

  async function save() {
    await draft.saveWith((values) => saveMilestone(app, { ...ids, ...values }));
    say('milestones.saved', { values: chapter });
  }

  async function remove() {
    say('milestones.deleted', { undo: await draft.saveWith(() => removeMilestone(app, ids.id)) });
  }

  return (
    <FormPage
      title={t(milestone ? 'milestones.editTitle' : 'milestones.newTitle')}
      onSave={() => attempt(() => finish(save))}
    >
      {draft.wasRestored && draft.isChanged && (
        <Hint icon="create-outline" message={t('forms.draftRestored')} />
      )}
      <DateField
        label={t('milestones.date')}
        min={child.birthDate}
        max={today}
        {...fieldOf(draft, 'date')}
      />
      <Hint icon="book-outline" message={t('milestones.goesIn', chapter)} />
      <IdeaChips months={monthsOld(child.birthDate, day)} {...fieldOf(draft, 'title')} />
      <TextField label={t('milestones.titleField')} {...fieldOf(draft, 'title')} />
      <TextField label={t('milestones.note')} height={130} {...fieldOf(draft, 'note')} />
      {milestone && (
        <Button
          look="outline"
          danger
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => attempt(() => finish(remove))}
        />
      )}
    </FormPage>
  );
}
