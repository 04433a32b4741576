import { addEventListener as onNetworkChange, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { SECOND } from '../../common/time.js';
import { stopAll } from '../utils/stopAll';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10 * SECOND,
      // Trying and failing at once tells the reader more than a spinner that waits for a network.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: (failures, error) => failures < 1 && !error.isRefusal && onlineManager.isOnline(),
    },
  },
});

/** A path's segments, so that refreshing "/lawyers" also refreshes "/lawyers/1/slots". */
export const keyOf = (path) => path.split('/').filter(Boolean);

/** Calls `listener` whenever the network returns, or the app comes back into view. */
export function onComingBack(listener) {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isBack) => isBack && listener()),
  );
  return () => stopAll(stops);
}

if (Platform.OS === 'web') {
  // TanStack Query hears a browser's changes itself, but assumes that it starts online.
  onlineManager.setOnline(navigator.onLine);
} else {
  // Left on, NetInfo would probe a Google address.
  configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    onNetworkChange(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
