import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { earliestBirthDate } from '../../domain/calendar';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useOverlay } from '../../hooks/useOverlay';
import { PaletteContext, usePaletteOf } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { useValues } from '../../hooks/useValues';
import { addChild, memoriesHiddenByEdit, updateChild } from '../../services/children';
import { COLOR_NAMES } from '../../utils/tokens';
import Button from '../common/Button';
import DateField from '../common/DateField';
import Field from '../common/Field';
import FormPage from '../common/FormPage';
import { returnToHorizon } from '../common/navigation';
import TextField from '../common/TextField';
import { useHidingWarning } from '../common/useHidingWarning';
import { useLeaveGuard } from '../common/useLeaveGuard';
import HemisphereChoices from '../settings/HemisphereChoices';
import ColorSwatches from './ColorSwatches';
import DeleteChildDialog from './DeleteChildDialog';

const unusedColor = (children) =>
  COLOR_NAMES.find((name) => children.every((child) => child.color !== name)) ?? COLOR_NAMES[0];

/** Edits `child`, or adds one. */
export default function ChildForm({ child }) {
  const { t } = useTranslation();
  const app = useApp();
  const today = useToday();
  const present = useOverlay();
  const mayHide = useHidingWarning();
  const [{ children, settings }] = useState(app.journal.store.getState);
  const form = useValues({
    firstName: child?.firstName ?? '',
    birthDate: child?.birthDate ?? null,
    color: child?.color ?? unusedColor(children),
    hemisphere: settings.hemisphere,
  });
  const { attempt, fieldOf } = useAction();
  const finish = useLeaveGuard(form);
  const finishWith = (task) => () => attempt(() => finish(task, returnToHorizon));

  async function save() {
    if (!child) return addChild(app, form.values);
    if (!(await mayHide(memoriesHiddenByEdit(app, child.id, form.values)))) return false;
    return updateChild(app, child.id, form.values);
  }

  const remove = async () => Boolean(await present(DeleteChildDialog, { child }));

  return (
    <PaletteContext value={usePaletteOf(form.values.color)}>
      <FormPage title={t(child ? 'child.editTitle' : 'child.newTitle')} onSave={finishWith(save)}>
        <TextField
          label={t('child.firstName')}
          autoCapitalize="words"
          autoCorrect={false}
          {...fieldOf(form, 'firstName')}
        />
        <DateField
          label={t('child.birthDate')}
          min={earliestBirthDate(today)}
          max={today}
          startWithYear
          {...fieldOf(form, 'birthDate')}
        />
        <ColorSwatches {...fieldOf(form, 'color')} />
        {children.length === 0 && (
          <Field label={t('settings.hemisphere')}>
            <HemisphereChoices {...fieldOf(form, 'hemisphere')} />
          </Field>
        )}
        {child && (
          <Button
            look="outline"
            danger
            icon="trash-outline"
            label={t('common.delete')}
            onPress={finishWith(remove)}
          />
        )}
      </FormPage>
    </PaletteContext>
  );
}
