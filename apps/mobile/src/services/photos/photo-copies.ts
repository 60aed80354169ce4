import { api } from '@/services/api';
import { queryClient } from '@/services/sync/query-client';
import { isRefusal } from '@/utils/failure';
import { takingTurns } from '@/utils/in-turn';
import { type FileData, type PhotoWidth, uploadIdOf } from '@sprout/core';

import { copyStore } from './photo-store';

// The app holds the photos that it has shown. A browser's own cache would outlast a sign-out.

export type PhotoSize = PhotoWidth | 'full';

/** An upload never changes, so asking about it again only asks whether it may still be seen. */
const RECHECK_MS = 10 * 60_000;
const MOST_COPIES = 500;
const PRUNE_EVERY = 50;

/** Three at a time leave Android's other two connections to the server free. */
const lanes = [takingTurns(), takingTurns(), takingTurns()];
let turns = 0;
let written = 0;

/** By copy, the latest request about it. One that is taken out of here stores nothing. */
const asked = new Map<string, { at: number; done: Promise<void> }>();

const copyIdOf = (url: string, size: PhotoSize): string => `${uploadIdOf(url)}-${size}`;

export const heldCopy = (url: string, size: PhotoSize): Promise<string | null> =>
  copyStore.addressOf(copyIdOf(url, size)).catch(() => null);

async function removeCopies(
  keep: number,
  isOf: (id: string) => boolean = () => true
): Promise<void> {
  const newestFirst = (await copyStore.list()).sort((a, b) => b.keptAt - a.keptAt);
  for (const { id } of newestFirst.filter(copy => isOf(copy.id)).slice(keep)) {
    asked.delete(id);
    await copyStore.remove(id);
  }
}

async function fetchCopy(url: string, size: PhotoSize, isWanted: () => boolean): Promise<void> {
  if (!isWanted()) return;
  const input = { id: uploadIdOf(url), width: size === 'full' ? undefined : size };
  const hasCopy = (await heldCopy(url, size)) !== null;
  try {
    const file: FileData | undefined = await api.getUpload(input, { hasCopy });
    if (hasCopy || !isWanted()) return;
    await copyStore.write(copyIdOf(url, size), file.bytes);
    if (written++ % PRUNE_EVERY === 0) await removeCopies(MOST_COPIES);
  } catch (error) {
    if (isRefusal(error)) await removeCopies(0, id => id.startsWith(input.id));
    throw error;
  }
}

/** Fetches a copy, or checks the one that is held. Answers its address, or null if there is none. */
export async function currentCopy(url: string, size: PhotoSize): Promise<string | null> {
  const id = copyIdOf(url, size);
  let request = asked.get(id);
  if (!request || performance.now() - request.at > RECHECK_MS) {
    // The viewer's photo does not wait behind a list's.
    const inTurn = size === 'full' ? takingTurns() : lanes[turns++ % lanes.length]!;
    const isWanted = (): boolean => asked.get(id) === request;
    const done = inTurn(() => fetchCopy(url, size, isWanted)).catch(() => void asked.delete(id));
    asked.set(id, (request = { at: performance.now(), done }));
  }
  await request.done;
  return heldCopy(url, size);
}

/** A copy stays only as long as a cached answer names its photo, so it goes with the access to that. */
export function sweepPhotoCopies(): Promise<void> {
  const answers = queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.state.data);
  const named = new Set(
    JSON.stringify(answers)
      .match(/\/uploads\/[0-9a-f-]{36}/g)
      ?.map(uploadIdOf)
  );
  const isUnnamed = (id: string): boolean => !named.has(id.slice(0, id.lastIndexOf('-')));
  for (const id of [...asked.keys()].filter(isUnnamed)) asked.delete(id);
  return removeCopies(0, isUnnamed).catch(console.warn);
}
