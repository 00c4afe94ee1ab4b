import type { TextStyle } from 'react-native';
import { POPPINS } from './poppins';
import type { Weight } from './theme';

export const FONT_FILES = {
  ...POPPINS,
  'Japanese-regular': require('@expo-google-fonts/m-plus-1p/400Regular/MPLUS1p_400Regular.ttf'),
  'Japanese-bold': require('@expo-google-fonts/m-plus-1p/700Bold/MPLUS1p_700Bold.ttf'),
};

/** Android has no Japanese face that can be named, so the app brings one. */
export const fontFace = (weight: Weight, japanese: boolean): TextStyle => ({
  fontFamily: japanese ? `Japanese-${weight === 'regular' ? 'regular' : 'bold'}` : `Poppins-${weight}`,
});
