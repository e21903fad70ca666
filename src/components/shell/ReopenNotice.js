import { useTranslation } from 'react-i18next';
import { useJournal } from '../../hooks/useApp';
import { useExport } from '../backup/useExport';
import Button from '../common/Button';
import Type from '../common/Type';
import ProblemPage from './ProblemPage';

/** After a failed read. Should every launch fail, the safety copy can still be exported. */
export default function ReopenNotice() {
  const { t } = useTranslation();
  const exportFile = useExport();
  const hasCopy = useJournal((state) => state.children.length > 0);

  return (
    <ProblemPage title={t('problems.reopenTitle')} message={t('errors.unreadable')}>
      {hasCopy && (
        <>
          <Type kind="caption" tone="muted" centered>
            {t('problems.rescue')}
          </Type>
          <Button look="outline" label={t('backup.export')} onPress={exportFile} />
        </>
      )}
    </ProblemPage>
  );
}
