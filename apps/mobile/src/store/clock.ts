import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { parseStored } from '@/utils/stored-text';
import { DAY_MS } from '@sprout/core';

const STORAGE_KEY = 'sprout.clock';
/** Longer than any device that is still in use goes without hearing from the server. */
const LONGEST_SILENCE_MS = 90 * DAY_MS;

/** What the server's clock and the device's read at one moment. */
const readingSchema = z.object({ server: z.number(), device: z.number() });

export const useClock = create<{ heard: z.infer<typeof readingSchema> | null }>(() => ({
  heard: null,
}));

export async function loadClock(): Promise<void> {
  const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useClock.setState({ heard: parseStored(readingSchema, text) });
}

export function hearServerTime(instant: string | undefined): void {
  if (instant === undefined) return;
  const heard = { server: Date.parse(instant), device: Date.now() };
  useClock.setState({ heard });
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(heard)).catch(console.warn);
}

/**
 * The time by the server's clock: its last reading, plus what has passed on the device since. If
 * that cannot be right, the device's clock has been set meanwhile, and is tried as it stands.
 */
export function serverNow(): number {
  const { heard } = useClock.getState();
  const now = Date.now();
  if (!heard) return now;
  const isPossible = (time: number): boolean =>
    time >= heard.server && time - heard.server <= LONGEST_SILENCE_MS;
  return [heard.server + now - heard.device, now].find(isPossible) ?? heard.server;
}
