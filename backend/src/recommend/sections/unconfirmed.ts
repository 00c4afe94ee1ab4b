import type { Section } from '../section';

/** The likeliest of the cafes that no known fact puts in a section, or rules out of it. */
export const unconfirmedOf = (section: Section): Section => ({
  ...section,
  id: 'unconfirmed',
  fits: (cafe, outing) => section.fits(cafe, outing) === null && !outing.isShut(cafe),
  searches: (outing) => [
    {},
    { test: (cafe) => cafe.kind !== 'cafe' },
    ...(section.searches?.(outing) ?? []).flatMap(({ test }) => (test ? [{ test }] : [])),
  ],
});
