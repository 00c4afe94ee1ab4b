/** In the order of the picker. */
export const MOODS = [
  'work',
  'study',
  'morning',
  'longStay',
  'beans',
  'hopping',
  'specialty',
  'driving',
] as const;
export type Mood = (typeof MOODS)[number];

/** The sections that "See all" can open. `unconfirmed` holds the cafes that may suit the chosen mood. */
export const LIST_IDS = [
  'openNow',
  'nearest',
  'roasters',
  'work',
  'kissaten',
  'breakfast',
  'openLate',
  'specialty',
  'independents',
  'study',
  'longStay',
  'beans',
  'driving',
  'unconfirmed',
] as const;
export type ListId = (typeof LIST_IDS)[number];

export const SECTION_IDS = [...LIST_IDS, 'hopping'] as const;
export type SectionId = (typeof SECTION_IDS)[number];

/** The section that answers each mood with confirmed cafes. */
export const MOOD_SECTIONS = {
  work: 'work',
  study: 'study',
  morning: 'breakfast',
  longStay: 'longStay',
  beans: 'beans',
  hopping: 'hopping',
  specialty: 'specialty',
  driving: 'driving',
} as const satisfies Record<Mood, SectionId>;

export const REASONS = [
  'wifi',
  'outlets',
  'parking',
  'sellsBeans',
  'ownRoast',
  'breakfast',
  'nonSmoking',
  'kissaten',
  'specialty',
  'independent',
  'open',
  'openLate',
  'openOnArrival',
  'ahead',
  'unvisited',
  'wellRated',
  'walk',
  'distance',
] as const;
export type Reason = (typeof REASONS)[number];

export const PICK_RADIUS_M = 5000;
/** How long a walk allows at each cafe. */
export const STOP_MIN = 40;
