import type { Point } from '@cafe-finder/domain/geo';
import type { Camera, Size } from './camera';

export const MOVE_MS = 300;

export interface Pin extends Point {
  key: string;
  look: 'open' | 'closed' | 'unknown' | 'cluster' | 'spot' | 'place' | 'me';
  /** For screen readers. */
  label: string;
  /** Written on the pin: a count, or a step of a walk. */
  text?: string;
  /** Written below the pin. */
  name?: string;
  chosen?: boolean;
  onPress?: () => void;
}

/** All that the phone's view and the web's view have to do. */
export interface SurfaceProps {
  /** The view goes here whenever this is a new object. */
  target: Camera;
  size: Size;
  pins: Pin[];
  line?: Point[];
  /** A picture: no gestures. */
  still?: boolean;
  onMove?: (camera: Camera) => void;
  onBackgroundPress?: () => void;
  onHover?: (pin: Pin | null) => void;
  /** The view cannot be drawn here. */
  onUnavailable: (reason: Unavailable) => void;
}

export type Unavailable = 'noKey' | 'cannotDraw';

export const stackOrder = ({ chosen, look }: Pin) =>
  chosen ? 4 : look === 'me' ? 1 : look === 'unknown' ? 2 : 3;
