import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import { returnToHorizon } from '../common/navigation';
import ProblemPage from './ProblemPage';

export default function NotHere() {
  const { t } = useTranslation();
  return (
    <ProblemPage title={t('problems.notFoundTitle')} message={t('problems.notFoundBody')}>
      <Button label={t('problems.goHome')} onPress={returnToHorizon} />
    </ProblemPage>
  );
}
