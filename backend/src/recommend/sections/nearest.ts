import type { Section } from '../section';

/** Stands in where few cafes, or none, are known to be open. */
export const nearest: Section = {
  id: 'nearest',
  fits: () => true,
  merit: () => 0,
  mentions: ['kissaten', 'specialty', 'ownRoast', 'open'],
};
