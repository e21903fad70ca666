import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import ProblemPage from './ProblemPage';

export default function CrashNotice({ retry }) {
  const { t } = useTranslation();
  return (
    <ProblemPage title={t('problems.crashTitle')} message={t('problems.crashBody')}>
      <Button label={t('problems.retry')} onPress={retry} />
    </ProblemPage>
  );
}
