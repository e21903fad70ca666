import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import QuietNote from '../common/QuietNote';
import { openChildForm } from '../common/navigation';

export default function Welcome() {
  const { t } = useTranslation();
  return (
    <QuietNote title={t('welcome.title')} message={t('welcome.body')}>
      <Button label={t('welcome.addChild')} onPress={openChildForm} />
    </QuietNote>
  );
}
