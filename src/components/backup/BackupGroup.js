import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useOverlay } from '../../hooks/useOverlay';
import { openBackup } from '../../services/backup/importBackup';
import { Refusal } from '../../utils/refusal';
import Dialog from '../common/Dialog';
import MenuGroup from '../common/MenuGroup';
import MenuItem from '../common/MenuItem';
import { useLongTask } from '../common/useLongTask';
import ImportPreview from './ImportPreview';
import { useExport } from './useExport';

export default function BackupGroup() {
  const { t } = useTranslation();
  const app = useApp();
  const present = useOverlay();
  const exportFile = useExport();
  const withProgress = useLongTask();
  const { attempt } = useAction();

  async function importFile() {
    const uri = await app.device.pickDocument();
    const backup =
      uri && (await withProgress(t('backup.reading'), (task) => openBackup(app, uri, task)));
    if (!backup) return;
    await present(ImportPreview, { backup });
    await backup.close();
  }

  /** A refusal that has a cause needs two lines, and time to read them. */
  function explain(error) {
    const { key, values, cause } = error;
    if (!(cause instanceof Refusal)) throw error;
    return present(Dialog, { title: t(key, values), message: t(cause.key, cause.values) });
  }

  return (
    <MenuGroup title={t('settings.backup')} note={t('settings.backupNote')}>
      <MenuItem icon="share-outline" label={t('backup.export')} onPress={exportFile} />
      <MenuItem
        icon="download-outline"
        label={t('backup.import')}
        onPress={() => attempt(() => importFile().catch(explain))}
      />
    </MenuGroup>
  );
}
