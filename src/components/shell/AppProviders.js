import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppContext, useApp, useJournal } from '../../hooks/useApp';
import { shownChildIn } from '../../hooks/useChild';
import { useLastChance } from '../../hooks/useLastChance';
import { PaletteContext, usePaletteOf } from '../../hooks/usePalette';
import { say } from '../../hooks/useSnack';
import { TodayContext, useTodaySource } from '../../hooks/useToday';
import { useWordingSource, WordingContext } from '../../hooks/useWording';
import { FONT_FILES } from '../../utils/fontFiles';

/** Holds the splash until the fonts and the journal are there. Without fonts, the system's serve. */
function WhenReady({ children }) {
  const { journal } = useApp();
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const status = useJournal((state) => state.status);
  const upkeepFailed = useJournal((state) => state.upkeepFailed);
  const isReady = status !== 'opening' && Boolean(hasFonts || fontError);

  useLastChance(journal.settle);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  useEffect(() => {
    if (upkeepFailed) say('errors.upkeep');
  }, [upkeepFailed]);

  return isReady ? children : null;
}

function Surroundings({ children }) {
  const wording = useWordingSource();
  const palette = usePaletteOf(useJournal((state) => shownChildIn(state)?.color));

  return (
    <I18nextProvider i18n={wording.i18n}>
      <WordingContext value={wording}>
        <PaletteContext value={palette}>
          <TodayContext value={useTodaySource()}>{children}</TodayContext>
        </PaletteContext>
      </WordingContext>
    </I18nextProvider>
  );
}

export default function AppProviders({ app, children }) {
  return (
    <AppContext value={app}>
      <StatusBar style="auto" />
      <Surroundings>
        <WhenReady>{children}</WhenReady>
      </Surroundings>
    </AppContext>
  );
}
