import { Piscina } from 'piscina';

import { ApiError } from '@sprout/core';

import type { JobReply, JobTask } from './job-worker';
import type { Job, Jobs, Lane } from '../files/jobs';

const WORKER_FILE = import.meta.url.endsWith('.ts') ? 'job-worker-source.js' : 'job-worker.js';

/** Past its lane's time limit a job fails, and its thread is ended. */
const LANES: Record<Lane, { threads: number; limitMs: number }> = {
  short: { threads: 2, limitMs: 30_000 },
  long: { threads: 2, limitMs: 5 * 60_000 },
  largePhoto: { threads: 1, limitMs: 5 * 60_000 },
  upkeep: { threads: 1, limitMs: 60 * 60_000 },
};

const startPool = (lane: Lane, idleMs: number): Piscina<JobTask, JobReply> =>
  new Piscina({
    filename: new URL(WORKER_FILE, import.meta.url).href,
    minThreads: 0,
    maxThreads: LANES[lane].threads,
    idleTimeout: idleMs,
    niceIncrement: lane === 'long' ? 10 : 0,
    // A job that runs away ends its own thread, not the server.
    resourceLimits: { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 12 },
  });

/**
 * Runs jobs on threads, which start on first use and end after `idleMs` of rest. Jobs of one kind
 * run one at a time, so a crowd of them holds one thread and one job's memory, and delays no other kind.
 */
export function pooledJobs(idleMs = 60_000): Jobs {
  const pools = new Map<Lane, Piscina<JobTask, JobReply>>();
  const lastOfKind = new Map<string, Promise<unknown>>();

  async function runNow(lane: Lane, task: JobTask): Promise<unknown> {
    const pool = pools.get(lane) ?? startPool(lane, idleMs);
    pools.set(lane, pool);
    const signal = AbortSignal.timeout(LANES[lane].limitMs);
    const reply = await pool.run(task, { signal }).catch((error: NodeJS.ErrnoException) => {
      if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new ApiError('too_large', 'That took too long, and was stopped. Try a smaller one.');
    });
    if ('output' in reply) return reply.output;
    const { code, message, details } = reply.refusal;
    throw new ApiError(code, message, details);
  }

  return {
    run<Input, Output>(
      { name, lane }: Job<Input, Output>,
      input: Input,
      abandoned?: () => boolean
    ) {
      const output = Promise.resolve(lastOfKind.get(name)).then(() => {
        if (abandoned?.()) throw new ApiError('timeout', 'Nobody waits for this any more');
        return runNow(lane, { name, input });
      });
      const ended = (): void => {};
      lastOfKind.set(name, output.then(ended, ended));
      return output as Promise<Output>;
    },
    async close() {
      // By now every request has been answered or cut off, so nobody waits for a job.
      await Promise.all([...pools.values()].map(pool => pool.destroy()));
    },
  };
}
