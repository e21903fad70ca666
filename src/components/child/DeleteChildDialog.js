import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { hush } from '../../hooks/useSnack';
import { useValues } from '../../hooks/useValues';
import { deleteChild } from '../../services/children';
import Dialog from '../common/Dialog';
import TextField from '../common/TextField';

/** Closes with true once the child is deleted. */
export default function DeleteChildDialog({ child, close }) {
  const { t } = useTranslation();
  const app = useApp();
  const form = useValues({ typedName: '' });
  const { attempt, fieldOf } = useAction();
  const name = child.firstName;

  async function remove() {
    await deleteChild(app, child.id, form.values.typedName);
    hush();
    close(true);
  }

  return (
    <Dialog
      title={t('child.deleteTitle', { name })}
      message={t('child.deleteBody')}
      confirm={t('common.delete')}
      danger
      onConfirm={() => attempt(remove)}
      close={close}
    >
      <TextField
        label={t('child.typeName', { name })}
        autoCorrect={false}
        {...fieldOf(form, 'typedName')}
      />
    </Dialog>
  );
}
