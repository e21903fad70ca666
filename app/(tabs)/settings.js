import { useTranslation } from 'react-i18next';
import BackupGroup from '../../src/components/backup/BackupGroup';
import MenuGroup from '../../src/components/common/MenuGroup';
import MenuItem from '../../src/components/common/MenuItem';
import PageTitle from '../../src/components/common/PageTitle';
import { openPrivacy } from '../../src/components/common/navigation';
import ScrollPage from '../../src/components/common/ScrollPage';
import JournalGroup from '../../src/components/settings/JournalGroup';
import RecoveryNotice from '../../src/components/shell/RecoveryNotice';
import Welcome from '../../src/components/shell/Welcome';
import { useJournal } from '../../src/hooks/useApp';

export default function SettingsTab() {
  const { t } = useTranslation();
  const hasChild = useJournal((state) => state.children.length > 0);
  return (
    <ScrollPage>
      {hasChild && <PageTitle title={t('settings.title')} />}
      <RecoveryNotice />
      {!hasChild && <Welcome />}
      <JournalGroup />
      <BackupGroup />
      <MenuGroup>
        <MenuItem
          icon="shield-checkmark-outline"
          label={t('privacy.title')}
          onPress={openPrivacy}
        />
      </MenuGroup>
    </ScrollPage>
  );
}
