import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { FONTS } from './tokens';

export const FONT_FILES = {
  [FONTS.sans]: WorkSans_400Regular,
  [FONTS.sansStrong]: WorkSans_600SemiBold,
  [FONTS.serif]: Fraunces_400Regular,
  [FONTS.serifStrong]: Fraunces_600SemiBold,
};
