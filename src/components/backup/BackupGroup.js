import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useOverlay } from '../../hooks/useOverlay';
import { exportBackup } from '../../services/backup/exportBackup';
import { openBackup } from '../../services/backup/importBackup';
import { Refusal } from '../../utils/refusal';
import Dialog from '../common/Dialog';
import MenuGroup from '../common/MenuGroup';
import MenuItem from '../common/MenuItem';
import { useLongTask } from '../common/useLongTask';
import { useSharing } from '../common/useSharing';
import ImportPreview from './ImportPreview';

export default function BackupGroup() {
  const { t } = useTranslation();
  const app = useApp();
  const present = useOverlay();
  const share = useSharing();
  const withProgress = useLongTask();
  const { attempt } = useAction();

  const exportFile = () =>
    share({
      notice: { title: t('backup.noticeTitle'), message: t('backup.noticeBody') },
      working: t('backup.exporting'),
      lacking: t('backup.lackingPhotos'),
      make: (task) => exportBackup(app, task),
    });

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

  const start = (task) => () => attempt(() => task().catch(explain));

  return (
    <MenuGroup title={t('settings.backup')} note={t('settings.backupNote')}>
      <MenuItem icon="share-outline" label={t('backup.export')} onPress={start(exportFile)} />
      <MenuItem icon="download-outline" label={t('backup.import')} onPress={start(importFile)} />
    </MenuGroup>
  );
}
