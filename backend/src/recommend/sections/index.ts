import { minuteOfDay } from '@cafe-finder/domain/hours/japan-time';
import type { ListId } from '@cafe-finder/domain/recommendations';
import type { Section } from '../section';
import { beans } from './beans';
import { breakfast } from './breakfast';
import { driving } from './driving';
import { independents } from './independents';
import { kissaten } from './kissaten';
import { longStay } from './long-stay';
import { nearest } from './nearest';
import { openLate } from './open-late';
import { openNow } from './open-now';
import { roasters } from './roasters';
import { specialty } from './specialty';
import { study } from './study';
import { work } from './work';

export const SECTIONS = {
  openNow,
  nearest,
  roasters,
  work,
  kissaten,
  breakfast,
  openLate,
  specialty,
  independents,
  study,
  longStay,
  beans,
  driving,
} satisfies Record<Exclude<ListId, 'unconfirmed'>, Section>;

/** What follows the cafes that are open now. */
const THEMES = [roasters, work, kissaten, breakfast, openLate, specialty, independents];

/** The themes at their peak come first, and of those the one whose peak began earliest. */
export function themesAt(atMs: number): Section[] {
  const hour = Math.floor(minuteOfDay(atMs) / 60);
  const hoursIntoPeak = ({ peakHours: [from, to] = [0, 0] }: Section) => {
    const since = (hour - from + 24) % 24;
    return since < (to - from + 24) % 24 ? since : -1;
  };
  return THEMES.toSorted((a, b) => hoursIntoPeak(b) - hoursIntoPeak(a));
}
