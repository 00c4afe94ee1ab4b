import type { Fix } from './device-position';

/** expo-location's web watcher confuses its own ids with the browser's, and then drops fixes. */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const id = navigator.geolocation.watchPosition(({ coords }) => onFix(coords));
  return () => navigator.geolocation.clearWatch(id);
}

export const openLocationSettings = null;
