import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { checkAccount } from '@/services/account';
import { abortTransfers } from '@/services/api/transfers';
import { setOffline, useConnection } from '@/store/connection';

const SHORTEST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15_000;

const longer = (pause: number): number => Math.min(pause * 2, LONGEST_PAUSE_MS);

/**
 * Follows the device's network and the app's coming to the front. A server can be out of reach on
 * a working network, so while offline it is asked again at growing intervals.
 *
 * Where one request always fails and the others work, each reload looks like another reconnection.
 * So reconnections that follow one another closely are spaced out in the same way.
 */
export function watchConnection(onReconnect: () => void, onFront: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let last: { at: number; pause: number } | undefined;

  const probeAfter = (delay: number): void => {
    timer = setTimeout(() => {
      probeAfter(longer(delay));
      if (focusManager.isFocused()) checkAccount();
    }, delay);
  };
  const reconnect = (): void => {
    const at = performance.now();
    const pause =
      last && at - last.at < 2 * LONGEST_PAUSE_MS ? longer(last.pause) : SHORTEST_PAUSE_MS;
    last = { at, pause };
    onReconnect();
  };
  if (useConnection.getState().offline) probeAfter(SHORTEST_PAUSE_MS);

  const stopWatching = useConnection.subscribe(({ offline }, before) => {
    if (offline === before.offline) return;
    clearTimeout(timer);
    const wait = last ? last.at + last.pause - performance.now() : 0;
    if (offline) probeAfter(Math.max(wait, SHORTEST_PAUSE_MS));
    else if (wait > 0) timer = setTimeout(reconnect, wait);
    else reconnect();
  });
  // Android also reports every change of signal strength, which says nothing about the server.
  let wasConnected: boolean | undefined;
  const network = addNetworkStateListener(({ isConnected = true }) => {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    last = undefined;
    if (!isConnected) abortTransfers();
    setOffline(!isConnected);
  });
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
