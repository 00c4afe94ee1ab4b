import { allOf, cleanAir, having, timeLeft } from '../merit';
import type { Section } from '../section';

const STAY_MIN = 180;

/** Known to stay open for three hours, and not known to be smoky. */
export const longStay: Section = {
  id: 'longStay',
  fits: (cafe, outing) => allOf(outing.staysOpen(cafe, STAY_MIN), cafe.smoking !== 'allowed'),
  searches: () => [{ stayMin: STAY_MIN }],
  merit: (cafe, outing) =>
    2 * timeLeft(cafe, outing) +
    0.6 * (having(cafe, 'wifi') + having(cafe, 'outlets') + cleanAir(cafe)) +
    (cafe.kind === 'kissaten' ? 0.8 : 0),
  mentions: ['open', 'kissaten', 'outlets', 'wifi', 'nonSmoking'],
  needs: ['hours'],
};
