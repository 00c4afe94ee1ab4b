import { TurboModuleRegistry } from 'react-native';

// react-native-maps runs its own JavaScript; only its native module is absent.
const getEnforcing = TurboModuleRegistry.getEnforcing;
Object.assign(TurboModuleRegistry, {
  getEnforcing: (name: string) => (name === 'RNMapsAirModule' ? {} : getEnforcing(name)),
});

// Moving the camera is a native command, so tests read where it was sent from this spy.
jest.mock('react-native-maps', () => {
  const maps = jest.requireActual('react-native-maps');
  maps.default.prototype.animateToRegion = jest.fn();
  return maps;
});

beforeEach(() => {
  const { useMapState } = require('@/components/map/map-store');
  useMapState.setState(useMapState.getInitialState(), true);
});
