import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@cafe-finder/domain/hours/japan-time';
import { useLocation, type LocationTrouble } from '@/stores/location';
import { askAgain, useSearch } from '@/stores/search';
import { watchPosition, type Fix } from './device-position';

const FIX_LIMIT_MS = 10_000;
const LAST_KNOWN = { maxAge: 10 * MINUTE_MS };
/** `maximumAge` is for browsers, which would otherwise answer with a position of any age. */
const FRESH = { accuracy: Location.Accuracy.Balanced, maximumAge: 5000 };
/** A fresh fix replaces the last known one only this soon, before the user has begun to read. */
const SETTLING_MS = 2000;
const APPROXIMATE_FROM_M = 500;
const MOVING_M_PER_S = 1;
const STALE_SEARCH_MS = 15 * MINUTE_MS;

let attempt: Promise<void> | null = null;
let stopWatching: (() => void) | null = null;
let coarsePermission = false;
let followers = 0;
let appState: { remove(): void } | undefined;

function takeFix({ latitude, longitude, accuracy, heading, speed }: Fix, reanchor = false): void {
  const position = { lat: latitude, lng: longitude };
  useLocation.setState(({ anchor }) => ({
    position,
    anchor: anchor && !reanchor ? anchor : position,
    heading: heading !== null && heading >= 0 && (speed ?? 0) >= MOVING_M_PER_S ? heading : null,
    approximate: coarsePermission || (accuracy ?? 0) >= APPROXIMATE_FROM_M,
    trouble: null,
  }));
}

/** The platform's call has no time limit of its own, and can hang. */
function freshFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FIX_LIMIT_MS, null);
    void Location.getCurrentPositionAsync(FRESH)
      .then(
        ({ coords }) => resolve(coords),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}

async function findPosition(mayAsk: boolean): Promise<LocationTrouble | null> {
  const permission = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  const switchedOn = await Location.hasServicesEnabledAsync();
  if (!switchedOn) return 'off';
  if (permission.status !== 'granted') return permission.canAskAgain ? 'denied' : 'blocked';
  coarsePermission = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';

  const startedMs = Date.now();
  const known = await Location.getLastKnownPositionAsync(LAST_KNOWN).catch(() => null);
  if (known && !useLocation.getState().anchor) takeFix(known.coords);
  const fresh = await freshFix();
  if (fresh) takeFix(fresh, Date.now() - startedMs < SETTLING_MS);
  if (followers > 0) stopWatching ??= watchPosition(takeFix);
  return useLocation.getState().anchor ? null : 'unavailable';
}

function run(mayAsk: boolean): Promise<void> {
  useLocation.setState({ locating: true });
  attempt ??= findPosition(mayAsk)
    .catch(() => 'unavailable' as const)
    .then((trouble) => {
      attempt = null;
      useLocation.setState({ trouble, locating: false });
    });
  return attempt;
}

/** Measures from the newest fix from now on. */
export const anchorHere = (): void => useLocation.setState(({ position }) => ({ anchor: position }));

/** Asks for permission if need be, and moves the search to where the device is now. */
export function locate(): void {
  anchorHere();
  void run(true);
}

/** The user may be back from the system's settings, or from somewhere else altogether. */
function resume(): void {
  const stale = Date.now() - useSearch.getState().askedAtMs >= STALE_SEARCH_MS;
  if (stale) askAgain();
  const { trouble, approximate } = useLocation.getState();
  // Asking here would loop on Android, where the permission dialog itself leaves and re-enters the app.
  if (stale || trouble || approximate) void run(false);
}

/** Follows the device for as long as anyone needs it. The first caller asks for permission. */
export function followDevice(): () => void {
  if (followers++ === 0) {
    void run(true);
    appState = AppState.addEventListener('change', (state) => state === 'active' && resume());
  }
  return () => {
    if (--followers > 0) return;
    appState?.remove();
    stopWatching?.();
    stopWatching = null;
    attempt = null;
  };
}
