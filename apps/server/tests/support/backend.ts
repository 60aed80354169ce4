import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  ApiError,
  apiOver,
  operations,
  download,
  PHOTO_WIDTHS,
  type Api,
  type ErrorCode,
  type OperationName,
} from '@sprout/core';

import { scratchDatabase } from './databases';
import type { Credentials } from '../../src/accounts/sessions';
import type { FileStore } from '../../src/files/file-store';
import { inlineJobs } from '../../src/files/jobs';
import { gathered } from '../../src/files/streamed-file';
import { dispatch } from '../../src/wiring/dispatch';
import { startServices } from '../../src/wiring/services';

export interface Fault {
  /** Which calls it hits; all of them if absent. */
  on?: OperationName;
  /** Whose calls it hits, by their address; everybody's if absent. */
  from?: string;
  /** How many times; until `clearFaults` if absent. */
  times?: number;
  fail?: ErrorCode;
  /** With `fail`: the call takes effect, and only its answer is lost. */
  afterEffect?: boolean;
  delayMs?: number;
}

export function memoryFileStore(): FileStore & { ids(): string[] } {
  const files = new Map<string, Uint8Array>();
  const keyOf = (id: string, width?: number) => (width ? `${id}.${width}` : id);
  return {
    put: async (id, content) =>
      void files.set(id, ArrayBuffer.isView(content) ? content : await buffer(content)),
    putCopy: async (id, width, bytes) => void (files.has(id) && files.set(keyOf(id, width), bytes)),
    async read(id, width) {
      const bytes = files.get(keyOf(id, width));
      return bytes && { size: bytes.length, content: Readable.from([bytes]) };
    },
    source: id => files.get(id) ?? new Uint8Array(1),
    async remove(ids) {
      for (const id of ids)
        for (const width of [undefined, ...PHOTO_WIDTHS]) files.delete(keyOf(id, width));
    },
    missing: async ids => ids.filter(id => !files.has(id)),
    inBackup: async () => false,
    freeBytes: async () => Infinity,
    ids: () => [...files.keys()],
  };
}

const overTheWire = (value: unknown) =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value));

/** The real feature code on a throw-away database, with a clock to move and faults to set. */
export async function createBackend({
  startAt,
  sqlite = false,
}: { startAt?: string; sqlite?: boolean } = {}) {
  // Without `startAt` the clock runs with the real one, which the app under test also reads.
  let frozenAt = startAt === undefined ? undefined : Date.parse(startAt);
  const clock = () => frozenAt ?? Date.now();
  const files = memoryFileStore();
  const services = await startServices({
    database: await scratchDatabase(sqlite),
    files,
    jobs: inlineJobs(),
    clock,
  });
  let faults: Fault[] = [];

  /** `credentials` may be a function, which is asked at each call. */
  const connect = (credentials: Credentials | (() => Credentials) = {}, address = 'test'): Api =>
    apiOver(async (name, input, { idempotencyKey }) => {
      const fault = faults.find(
        each =>
          (each.on ?? name) === name && (each.from ?? address) === address && (each.times ?? 1) > 0
      );
      if (fault?.times) fault.times -= 1;
      if (fault?.delayMs) await sleep(fault.delayMs);
      const failure =
        fault?.fail &&
        new ApiError(
          fault.fail,
          fault.fail === 'no_access' ? 'No access' : `Failed on purpose: ${fault.fail}`
        );
      if (failure && !fault.afterEffect) throw failure;

      const { uploadBytes, output } = operations[name];
      const who = typeof credentials === 'function' ? credentials() : credentials;
      const answer = await dispatch(services, name, uploadBytes ? input : overTheWire(input), {
        ...who,
        address,
        idempotencyKey,
      });
      if (failure) throw failure;
      if (answer === undefined || output === download) return gathered(answer);
      // As the app's client does, so that every test also holds the server to its contract.
      return output.parse(overTheWire(answer));
    });

  return {
    services,
    files,
    connect,
    setTime: (instant: string) => void (frozenAt = Date.parse(instant)),
    advance: (ms: number) => void (frozenAt = clock() + ms),
    addFault: (fault: Fault) => void faults.push({ ...fault }),
    clearFaults: () => void (faults = []),
    close: services.close,
  };
}

export type Backend = Awaited<ReturnType<typeof createBackend>>;
