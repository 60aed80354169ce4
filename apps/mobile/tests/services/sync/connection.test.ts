import { addNetworkStateListener } from 'expo-network';

import { checkAccount } from '@/services/account';
import { watchConnection } from '@/services/sync/connection';
import { setOffline } from '@/store/connection';

jest.mock('@/services/account');

const ROUND_TRIP_MS = 50;
const answer = (fails: boolean, afterMs = ROUND_TRIP_MS) =>
  void setTimeout(() => setOffline(fails), afterMs);

let stop: () => void;

/** Answers the seconds at which the app reloads, as they come. */
function watch(reload = () => {}) {
  const reloads: number[] = [];
  const start = Date.now();
  stop = watchConnection(() => {
    reloads.push(Math.floor((Date.now() - start) / 1000));
    reload();
  }, jest.fn());
  return reloads;
}

const blip = () => [true, false].forEach(setOffline);

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(checkAccount).mockImplementation(() => answer(false));
});

afterEach(() => {
  stop();
  setOffline(false);
  jest.useRealTimers();
});

test.each([
  ['before', ROUND_TRIP_MS / 2],
  ['after', ROUND_TRIP_MS * 2],
])('a request that always fails, %s the others answer, is repeated ever more slowly', (_, ms) => {
  const reloads = watch(() => {
    answer(true, ms);
    answer(false);
  });
  blip();
  jest.advanceTimersByTime(59_000);
  expect(reloads).toEqual([0, 1, 3, 7, 15, 30, 45]);
});

test('once the connection has held for a while, the next reload is at once', () => {
  const reloads = watch();
  for (const quietMs of [1000, 2000, 60_000, 1000, 0]) {
    blip();
    jest.advanceTimersByTime(quietMs);
  }
  expect(reloads).toEqual([0, 1, 3, 63, 64]);
});

test('a network that the device reports is never kept waiting', () => {
  const reloads = watch();
  const report = jest.mocked(addNetworkStateListener).mock.lastCall![0];
  for (const isConnected of [false, true, false, true]) report({ isConnected });
  expect(reloads).toEqual([0, 0]);
});

test('a report that the network is still there does not count as the server’s return', () => {
  const reloads = watch();
  const report = jest.mocked(addNetworkStateListener).mock.lastCall![0];
  report({ isConnected: true });
  setOffline(true);
  for (let times = 0; times < 5; times++) report({ isConnected: true });
  expect(reloads).toEqual([]);
});
