import type { TextStyle } from 'react-native';
import { POPPINS } from './poppins';
import type { Weight } from './theme';

export const FONT_FILES = POPPINS;

const JAPANESE_FACES = '"Hiragino Sans", "Noto Sans CJK JP", "Noto Sans JP", "Yu Gothic", Meiryo, sans-serif';

/** The browser takes each character from the first face that has it. index.html turns off faked bold. */
export const fontFace = (weight: Weight, _japanese: boolean): TextStyle => ({
  fontFamily: `Poppins-${weight}, ${JAPANESE_FACES}`,
  fontWeight: weight === 'regular' ? '400' : '700',
});
