import { isOpenFor } from '@cafe-finder/domain/hours/open-status';
import { timeLeft } from '../merit';
import type { Section } from '../section';

export const openLate: Section = {
  id: 'openLate',
  fits: (cafe, { lateMs }) => isOpenFor(cafe, lateMs),
  searches: ({ lateMs }) => [{ filters: ['openNow'], atMs: lateMs }],
  merit: timeLeft,
  mentions: ['openLate'],
  peakHours: [18, 4],
};
