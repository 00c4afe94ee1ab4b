import { onlineManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import Storage from 'expo-sqlite/kv-store';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { launchBackend, type Launch, type LaunchedBackend } from '../../backend/test/launch';

export { everyDay, makeCafe, SHIBUYA } from '../../backend/test/cafes';

/** Runs the real backend for the tests of a file, and points the app at it. */
export function withBackend(launch: Launch): () => LaunchedBackend {
  let backend: LaunchedBackend;
  beforeAll(async () => {
    backend = await launchBackend(launch);
  });
  beforeEach(() => {
    Object.assign(api.defaults, { baseURL: `${backend.url}/api`, adapter: 'http', proxy: false });
    queryClient.setQueryDefaults([], { gcTime: Infinity });
    queryClient.setMutationDefaults([], { gcTime: Infinity });
  });
  afterEach(() => {
    queryClient.clear();
    Storage.clearSync();
    onlineManager.setOnline(true);
  });
  afterAll(() => backend.stop());
  return () => backend;
}

/** The whole app, opened at an address, on real timers. */
export function renderApp(location = '/') {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  return render(<ExpoRoot context={getMockContext('./frontend/app')} location={location} />);
}
