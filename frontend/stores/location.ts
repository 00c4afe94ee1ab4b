import { create } from 'zustand';
import type { Point } from '@cafe-finder/domain/geo';

/** Why there is no position. `blocked` can be undone only in the system's settings. */
export type LocationTrouble = 'denied' | 'blocked' | 'off' | 'unavailable';

interface Whereabouts {
  locating: boolean;
  trouble: LocationTrouble | null;
  /** The newest fix. */
  position: Point | null;
  /** The fix that searches measure from. It stays put while `position` drifts. */
  anchor: Point | null;
  /** Degrees from north, while moving. */
  heading: number | null;
  approximate: boolean;
}

export const useLocation = create<Whereabouts>(() => ({
  locating: true,
  trouble: null,
  position: null,
  anchor: null,
  heading: null,
  approximate: false,
}));
