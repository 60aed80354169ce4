import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { Linking } from 'react-native';

import { App } from '@/App';
import { loadAllScreens } from '@/navigation/screenCode';
import { resetServices } from '@/services/lifecycle';
import { useOverlays } from '@/store/overlays';
import { changeSession } from '@/store/session';
import type { Role } from '@sprout/core';
import { type Backend, createBackend, createSchool, type Person } from '@sprout/server/testing';

import { connectAppTo, PHONE_ADDRESS } from './in-memory-api';

let running: Backend | undefined;

async function closeApp() {
  await cleanupAsync();
  await resetServices();
  useOverlays.setState(useOverlays.getInitialState());
}

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
  await running?.close();
  running = undefined;
});

/** The in-memory `Api`, in place of the app's server until the test ends. */
export async function startBackend() {
  const backend = await createBackend();
  connectAppTo(backend);
  running = backend;
  return backend;
}

/** A backend with a principal, the class Sunflower, its teacher, a child and her parent. */
export async function startSchool() {
  const backend = await startBackend();
  return { backend, ...(await createSchool(backend)) };
}

/** Closes the app if it is open, and starts it at `path` with what the device has stored. */
export async function restartApp(path?: string) {
  await closeApp();
  await loadAllScreens();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `sprout://app/${path}` : null);
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Opens the whole app as `person`, or signed out, at the address after `/app/`. */
export async function renderApp(
  person: Pick<Person, 'api' | 'token'> | null,
  { path, role }: { path?: string; role?: Role } = {}
) {
  await closeApp();
  const me = (await person?.api.getMe({})) ?? { user: null, memberships: [] };
  const active = me.memberships.find(membership => !role || membership.role === role);
  await changeSession({ ...me, token: person?.token ?? null, activeId: active?.id ?? null });
  await restartApp(path);
}

/** Cuts or restores the connection, and tells the app as a phone would. Restoring clears all faults. */
export async function setOnline(isConnected: boolean) {
  if (isConnected) running?.clearFaults();
  else running?.addFault({ from: PHONE_ADDRESS, fail: 'unreachable' });
  const listener = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];
  await act(async () => listener?.({ isConnected }));
}

/** Presses the enabled control of that name. Of several it takes the last, as a sheet's is. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(controls.at(-1)!));
}

export async function fillIn(label: string, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields.at(-1)!, text));
}

/** It compares a count, since Jest takes long to print the elements at every try that fails. */
export const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
