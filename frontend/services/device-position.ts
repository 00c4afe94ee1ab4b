import { Accuracy, watchPositionAsync, type LocationObjectCoords } from 'expo-location';
import { Linking } from 'react-native';

export type Fix = Pick<LocationObjectCoords, 'latitude' | 'longitude' | 'accuracy' | 'heading' | 'speed'>;

const REPORT_EVERY_M = 25;

/** Reports fixes until the returned function is called. */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const watch = watchPositionAsync(
    { accuracy: Accuracy.Balanced, distanceInterval: REPORT_EVERY_M, mayShowUserSettingsDialog: false },
    ({ coords }) => onFix(coords),
  ).catch(() => null);
  return () => void watch.then((subscription) => subscription?.remove());
}

/** Null where the app cannot open them. */
export const openLocationSettings: (() => void) | null = () => void Linking.openSettings();
