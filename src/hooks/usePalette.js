import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { COLOR_NAMES, paletteFor } from '../utils/tokens';

export const PaletteContext = createContext(null);

/** The colors of the phone's light or dark mode, with the shown child's own. */
export const usePalette = () => useContext(PaletteContext);

export function usePaletteOf(colorName = COLOR_NAMES[0]) {
  const dark = useColorScheme() === 'dark';
  return useMemo(
    () => ({ dark, ...paletteFor(dark ? 'dark' : 'light', colorName) }),
    [dark, colorName],
  );
}
