import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './api';

/** Tells react-query, and through it the whole app, when our backend is in reach and the app is in front. */
export function watchConnectivity(): () => void {
  // Left alone, NetInfo would probe a host of Google's.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/api/health'),
    reachabilityTest: async (response) => response.status < 500,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
