import { create } from 'zustand';

interface ConnectionState {
  /** The device has lost its network, or the latest request got no answer. */
  offline: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ offline: false }));

export function setOffline(offline: boolean): void {
  if (offline !== useConnection.getState().offline) useConnection.setState({ offline });
}

export const useOffline = (): boolean => useConnection(state => state.offline);
