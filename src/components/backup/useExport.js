import { useTranslation } from 'react-i18next';
import { useApp } from '../../hooks/useApp';
import { sayFailure } from '../../hooks/useSnack';
import { exportBackup } from '../../services/backup/exportBackup';
import { useSharing } from '../common/useSharing';

export function useExport() {
  const { t } = useTranslation();
  const app = useApp();
  const share = useSharing();

  return () =>
    share({
      notice: { title: t('backup.noticeTitle'), message: t('backup.noticeBody') },
      working: t('backup.exporting'),
      lacking: t('backup.lackingPhotos'),
      make: (task) => exportBackup(app, task),
    }).catch(sayFailure);
}
