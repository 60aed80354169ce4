import { create } from 'zustand';

interface ConnectionState {
  /** The device has lost its network, or the latest request got no answer. */
  offline: boolean;
  /** The server has answered something that this version of the app cannot read. */
  outdated: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ offline: false, outdated: false }));

export function setOffline(offline: boolean): void {
  if (offline !== useConnection.getState().offline) useConnection.setState({ offline });
}

export const markOutdated = (): void => useConnection.setState({ outdated: true });

export const useOffline = (): boolean => useConnection(state => state.offline);
