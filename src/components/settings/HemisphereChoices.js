import { useTranslation } from 'react-i18next';
import { HEMISPHERES } from '../../domain/calendar';
import Choices from '../common/Choices';

export default function HemisphereChoices({ value, onChange }) {
  const { t } = useTranslation();
  const options = HEMISPHERES.map((hemisphere) => ({
    value: hemisphere,
    label: t(`settings.hemispheres.${hemisphere}`),
    detail: t(`settings.seasons.${hemisphere}`),
  }));
  return (
    <Choices label={t('settings.hemisphere')} options={options} value={value} onChange={onChange} />
  );
}
