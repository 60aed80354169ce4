import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { checkAccount } from '@/services/account';
import { setOffline, useConnection } from '@/store/connection';

const FIRST_PROBE_MS = 1000;
const LAST_PROBE_MS = 15_000;

/**
 * Follows the device's network and the app's coming to the front. A server can be out of reach on
 * a working network, so while offline it is asked again at growing intervals.
 */
export function watchConnection(onReconnect: () => void, onFront: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const probeAfter = (delay: number): void => {
    timer = setTimeout(() => {
      probeAfter(Math.min(delay * 2, LAST_PROBE_MS));
      if (focusManager.isFocused()) checkAccount();
    }, delay);
  };
  if (useConnection.getState().offline) probeAfter(FIRST_PROBE_MS);

  const stopWatching = useConnection.subscribe(({ offline }) => {
    clearTimeout(timer);
    if (offline) probeAfter(FIRST_PROBE_MS);
    else onReconnect();
  });
  const network = addNetworkStateListener(({ isConnected }) => setOffline(isConnected === false));
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') onFront();
  });

  return () => {
    clearTimeout(timer);
    stopWatching();
    network.remove();
    appState.remove();
  };
}
