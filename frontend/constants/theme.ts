const light = {
  background: '#FFFCF8',
  card: '#FFFFFF',
  text: '#1D130D',
  muted: '#5A4738',
  tint: '#B64D1A',
  /** Tint at 16% over the card, and the text that stays readable on it. */
  tintFill: '#F3E3DA',
  onTintFill: '#93390E',
  onTint: '#FFFFFF',
  accent: '#E87D2F',
  border: '#BFA792',
  neutralFill: '#F1EAE2',
  good: '#17602F',
  goodFill: '#E1F1E4',
  warn: '#774700',
  warnFill: '#FCEFD2',
  bad: '#A3201A',
  badFill: '#FBE5E2',
  scrim: 'rgba(23, 18, 15, 0.45)',
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#17120F',
  card: '#241D18',
  text: '#F7F2EC',
  muted: '#D8C8B8',
  tint: '#F8C08A',
  tintFill: '#46372A',
  onTintFill: '#F8C08A',
  onTint: '#241D18',
  accent: '#F39B55',
  border: '#6A5545',
  neutralFill: '#372D25',
  good: '#9BDFAC',
  goodFill: '#1D3624',
  warn: '#F5CF7A',
  warnFill: '#40310F',
  bad: '#FFB0A7',
  badFill: '#47211D',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { light, dark };

/** Each tone's text colour and the fill behind it. */
export const TONES = {
  neutral: ['muted', 'neutralFill'],
  tint: ['onTintFill', 'tintFill'],
  good: ['good', 'goodFill'],
  warn: ['warn', 'warnFill'],
  bad: ['bad', 'badFill'],
} as const satisfies Record<string, [keyof Palette, keyof Palette]>;
export type Tone = keyof typeof TONES;

export const SPACE = { xs: 6, sm: 8, md: 12, page: 16, lg: 24 };
export const RADIUS = { badge: 6, control: 10, card: 12, tab: 16, sheet: 24, pill: 999 };
export const TOUCH_SIZE = 44;
export const WIDE_FROM = 900;
/** The width to which a column of text or a form grows. */
export const COLUMN_WIDTH = 720;

export type Weight = 'regular' | 'semibold' | 'bold';

export const TYPE = {
  title: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  section: { fontSize: 20, lineHeight: 28, weight: 'bold' },
  strong: { fontSize: 16, lineHeight: 24, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  dense: { fontSize: 13, lineHeight: 19, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;
