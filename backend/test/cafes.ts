import { blankCafe } from '@cafe-finder/domain/blank-cafe';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';

export const SHIBUYA = { lat: 35.658, lng: 139.7016 };

let made = 0;

/** A fictional cafe in Shibuya of which nothing else is known. */
export function makeCafe(known: Partial<Cafe> = {}): Cafe {
  made++;
  return blankCafe({ id: `cafe-${made}`, name: `Cafe ${made}`, prefectureCode: 13, ...SHIBUYA, ...known });
}

export const everyDay = (open: string, close: string) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open, close }));
