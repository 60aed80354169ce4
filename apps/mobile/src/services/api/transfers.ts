import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

import { failure } from './errors';

// A file may take any time to travel, as long as it keeps moving. React Native's Android client
// never gives up by itself, and five stalled calls to one host block every other.

const STALL_MS = 20_000;
/** For the server to read an upload, or to make a file. */
const WORK_MS = { up: 60_000, down: 180_000 };

const underWay = new Set<AbortController>();

/** For a network that has gone, or a session that has ended. */
export const abortTransfers = (): void => underWay.forEach(transfer => transfer.abort());

/** Runs a request that carries a file, and aborts it as timed out once nothing moves. */
export async function transfer<Answer>(
  direction: 'up' | 'down',
  send: (watching: AxiosRequestConfig) => Promise<Answer>,
  workMs = WORK_MS[direction]
): Promise<Answer> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stalled = false;
  const allow = (ms: number): void => {
    clearTimeout(timer);
    if (!underWay.has(controller)) return;
    timer = setTimeout(() => {
      stalled = true;
      controller.abort();
    }, ms);
  };

  underWay.add(controller);
  allow(direction === 'up' ? STALL_MS : workMs);
  try {
    return await send({
      signal: controller.signal,
      onDownloadProgress: () => allow(STALL_MS),
      ...(direction === 'up' && {
        onUploadProgress: ({ loaded, total }: AxiosProgressEvent) =>
          allow(loaded === total ? workMs : STALL_MS),
      }),
    });
  } catch (error) {
    throw stalled ? failure('timeout') : error;
  } finally {
    underWay.delete(controller);
    clearTimeout(timer);
  }
}
