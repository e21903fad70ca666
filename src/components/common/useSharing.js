import { useTranslation } from 'react-i18next';
import { seasonLabel } from '../../domain/calendar';
import { useJournal } from '../../hooks/useApp';
import { useOverlay } from '../../hooks/useOverlay';
import Dialog from './Dialog';
import { useLongTask } from './useLongTask';

/** "Maya, summer 2024". */
export function useSummerName() {
  const { t } = useTranslation();
  const hemisphere = useJournal((state) => state.settings.hemisphere);
  return ({ firstName, seasonYear }) =>
    t('backup.summerOf', { name: firstName, year: seasonLabel(seasonYear, hemisphere) });
}

/** How a file leaves the phone: the notice, then `make` with progress, then any photo it lacks. */
export function useSharing() {
  const { t } = useTranslation();
  const present = useOverlay();
  const withProgress = useLongTask();
  const summerName = useSummerName();

  return async function share({ notice, working, lacking, make }) {
    if (!(await present(Dialog, { ...notice, confirm: t('backup.understand') }))) return;
    const made = await withProgress(working, make);
    if (!made?.lackingPhotos.length) return;
    await present(Dialog, {
      title: t('backup.lackingTitle'),
      message: [lacking, '', ...made.lackingPhotos.map(summerName)].join('\n'),
    });
  };
}
