import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { ApiError } from '@sprout/core';

import type { JobReply, JobTask } from './job-worker';
import type { Job, Jobs } from '../files/jobs';

const WORKER_FILE = import.meta.url.endsWith('.ts') ? 'job-worker-source.js' : 'job-worker.js';
/** From when a job is asked for. Past it the job fails, and its thread is ended. */
const TIME_LIMIT_MS = 5 * 60_000;

function startPool(idleMs: number): Piscina<JobTask, JobReply> {
  return new Piscina({
    filename: new URL(WORKER_FILE, import.meta.url).href,
    minThreads: 0,
    // Two at least, so that a photo need not wait behind a whole class's PDF.
    maxThreads: Math.max(2, Math.min(4, availableParallelism() - 1)),
    idleTimeout: idleMs,
    niceIncrement: 10,
    // A job that runs away ends its own thread, not the server.
    resourceLimits: { maxOldGenerationSizeMb: 384 },
  });
}

/** Runs jobs on low-priority threads, which start on first use and end after `idleMs` of rest. */
export function pooledJobs(idleMs = 60_000): Jobs {
  let pool: Piscina<JobTask, JobReply> | undefined;
  return {
    async run<Input, Output>({ name }: Job<Input, Output>, input: Input) {
      pool ??= startPool(idleMs);
      const reply = await pool.run({ name, input }, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
      if ('output' in reply) return reply.output as Output;
      const { code, message, details } = reply.refusal;
      throw new ApiError(code, message, details);
    },
    async close() {
      // By now every request has been answered or cut off, so nobody waits for a job.
      await pool?.destroy();
    },
  };
}
