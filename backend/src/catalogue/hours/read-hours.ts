import type { Schedule } from '@cafe-finder/domain/schemas/hours';
import { readJapaneseHours } from './japanese-hours';
import { readOsmHours } from './osm-hours';

const JAPANESE = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}～〜~：]/u;

/** Reads hours in either syntax, with closing days in Japanese if they are given apart. */
export function readHours(text: string, closed = ''): Schedule {
  if (JAPANESE.test(text.replace(/"[^"]*"/g, ''))) return readJapaneseHours(text, closed);
  if (closed.trim() !== '' && !/[a-z]|24\/7/i.test(text)) return readJapaneseHours(text, closed);
  const osm = readOsmHours(text);
  if (closed.trim() === '') return osm;
  return {
    ...osm,
    holidayNote: `${text} / ${closed}`,
    ...(osm.hours.length > 0 && { hoursMayDiffer: true }),
  };
}
