import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import Dialog from './Dialog';

/** Resolves to whether a change that hides `count` memories may go ahead. */
export function useHidingWarning() {
  const { t } = useTranslation();
  const present = useOverlay();
  return async (count) =>
    count === 0 ||
    present(Dialog, {
      title: t('hiding.title', { count }),
      message: t('hiding.body'),
      confirm: t('hiding.confirm'),
    });
}
