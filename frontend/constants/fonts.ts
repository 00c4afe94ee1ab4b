import type { TextStyle } from 'react-native';
import { POPPINS } from './poppins';
import type { Weight } from './theme';

export const FONT_FILES = POPPINS;

/** Left to fall back, kanji take Chinese shapes on a phone that is not set to Japanese. */
export const fontFace = (weight: Weight, japanese: boolean): TextStyle =>
  japanese
    ? { fontFamily: 'Hiragino Sans', fontWeight: weight === 'regular' ? '400' : '600' }
    : { fontFamily: `Poppins-${weight}` };
