import { PALETTES, TONES } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const onGrounds = ['text', 'muted', 'tint', 'good', 'warn', 'bad'].flatMap((ink) => [
  [ink, 'background'],
  [ink, 'card'],
]);

test.each(Object.entries(PALETTES))('every text pair of the %s palette reaches 4.5:1', (_name, palette) => {
  const weak = [...onGrounds, ...Object.values(TONES), ['onTint', 'tint']].filter(([ink, fill]) => {
    const both = [luminance(palette[ink]), luminance(palette[fill])];
    return Math.max(...both) / Math.min(...both) < 4.5;
  });
  expect(weak).toEqual([]);
});
