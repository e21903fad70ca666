import { useTranslation } from 'react-i18next';
import ProblemPage from './ProblemPage';

export default function ReopenNotice() {
  const { t } = useTranslation();
  return <ProblemPage title={t('problems.reopenTitle')} message={t('errors.unreadable')} />;
}
