import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PageTitle from '../../src/components/common/PageTitle';
import ScrollPage from '../../src/components/common/ScrollPage';
import TopBar from '../../src/components/common/TopBar';
import PrivacyPromises from '../../src/components/settings/PrivacyPromises';
import { GUTTER } from '../../src/utils/tokens';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <TopBar />
      <ScrollPage tabIndex={0} style={{ paddingBottom: insets.bottom + GUTTER }}>
        <PageTitle title={t('privacy.title')} />
        <PrivacyPromises />
      </ScrollPage>
    </>
  );
}
