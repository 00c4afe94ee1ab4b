import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { allOf, having } from '../merit';
import { FARTHEST_M } from '../outing';
import type { Section } from '../section';

const SHORT_DRIVE_M = 10_000;
const STOP_OFF_MIN = 30;
/** A cafe this far from any station has more need of a car park. */
const ROADSIDE_M = 1000;

const isRoadside = ({ station }: Cafe) => !station || station.distanceM >= ROADSIDE_M;

export const driving: Section = {
  id: 'driving',
  fits: (cafe, outing) => allOf(cafe.parking, outing.staysOpen(cafe, STOP_OFF_MIN) ?? true),
  searches: (outing) => [
    { filters: ['parking'] },
    { filters: ['parking'], test: (cafe) => outing.isAhead(cafe) },
    { filters: ['parking'], test: isRoadside },
  ],
  merit: (cafe, outing) =>
    (cafe.parking ? having(cafe, 'parking') : isRoadside(cafe) ? 1.5 : 0) +
    (outing.isAhead(cafe) ? 1.5 : 0) +
    (outing.openMin(cafe) ? 0.4 : 0),
  mentions: ['parking', 'ahead', 'open'],
  needs: ['parking'],
  reach: ({ radiusM }) => [Math.max(SHORT_DRIVE_M, radiusM), Math.min(FARTHEST_M, radiusM * 10)],
  byCar: true,
};
