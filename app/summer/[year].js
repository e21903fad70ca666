import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RoundButton from '../../src/components/common/RoundButton';
import TopBar from '../../src/components/common/TopBar';
import ForRoutedSummer from '../../src/components/shell/ForRoutedSummer';
import SummerPage from '../../src/components/summer/SummerPage';
import { useCalendar } from '../../src/hooks/useChild';

function SummerDetail({ child, year }) {
  const { t } = useTranslation();
  const { isOpen } = useCalendar(child);
  const stepTo = (other) => ({
    disabled: !isOpen(other),
    onPress: () => router.setParams({ year: other }),
  });

  return (
    <>
      <TopBar>
        <RoundButton icon="chevron-back" label={t('summer.previous')} {...stepTo(year - 1)} />
        <RoundButton icon="chevron-forward" label={t('summer.next')} {...stepTo(year + 1)} />
      </TopBar>
      <SummerPage key={year} child={child} year={year} />
    </>
  );
}

export default function SummerScreen() {
  return <ForRoutedSummer page={SummerDetail} />;
}
