import { FontDisplay, useFonts } from 'expo-font';
import { FONT_FILES } from '@/constants/fonts';

const SWAPPED_IN = Object.fromEntries(
  Object.entries(FONT_FILES).map(([family, uri]) => [family, { uri, display: FontDisplay.SWAP }]),
);

/** A browser shows the text at once and swaps the fonts in. */
export function useFontsReady(): boolean {
  useFonts(SWAPPED_IN);
  return true;
}
