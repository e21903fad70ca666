import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';
import { resolveLocale } from '../i18n/languages';
import { createWording } from '../i18n/wording';
import { useJournal } from './useApp';

export const WordingContext = createContext(null);

/** The language, with its formats for dates and lists. */
export const useWording = () => useContext(WordingContext);

export function useWordingSource() {
  const setting = useJournal((state) => state.settings.language);
  const { language, tag } = resolveLocale(setting, useLocales());
  return useMemo(() => createWording({ language, tag }), [language, tag]);
}
