import type { Point } from '@cafe-finder/domain/geo';
import { SHIBUYA } from '../../../backend/test/cafes';

const usualDevice = () => ({
  permission: { status: 'granted', granted: true, canAskAgain: true } as object,
  switchedOn: true,
  lastKnown: null as Point | null,
  /** Null is a fix that never comes. */
  position: SHIBUYA as Point | null,
  heading: null as number | null,
});

const mockDevice = usualDevice();
const mockWatchers = new Set<(fix: object) => void>();

const mockFix = ({ lat, lng }: Point) => ({
  coords: {
    latitude: lat,
    longitude: lng,
    accuracy: 20,
    heading: mockDevice.heading,
    speed: mockDevice.heading === null ? 0 : 10,
  },
  timestamp: Date.now(),
});

/** Call it before rendering. Each test starts with permission granted, in Shibuya. */
export const setDevice = (state: Partial<typeof mockDevice>) => void Object.assign(mockDevice, state);

export function moveDevice(position: Point): void {
  setDevice({ position });
  mockWatchers.forEach((report) => report(mockFix(position)));
}

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => mockDevice.permission,
  getForegroundPermissionsAsync: async () => mockDevice.permission,
  hasServicesEnabledAsync: async () => mockDevice.switchedOn,
  getLastKnownPositionAsync: async () => mockDevice.lastKnown && mockFix(mockDevice.lastKnown),
  getCurrentPositionAsync: () =>
    new Promise((resolve) => mockDevice.position && resolve(mockFix(mockDevice.position))),
  watchPositionAsync: async (_options, report) => {
    mockWatchers.add(report);
    return { remove: () => mockWatchers.delete(report) };
  },
}));

beforeEach(() => {
  setDevice(usualDevice());
  for (const store of [require('@/stores/location').useLocation, require('@/stores/search').useSearch])
    store.setState(store.getInitialState(), true);
});
