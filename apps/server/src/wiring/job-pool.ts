import { fork } from 'node:child_process';
import { once } from 'node:events';

import { Piscina } from 'piscina';

import { ApiError } from '@sprout/core';

import type { JobReply, JobTask } from './job-worker';
import type { Job, Jobs, Lane } from '../files/jobs';

const WORKER = new URL(
  import.meta.url.endsWith('.ts') ? 'job-worker-source.js' : 'job-worker.js',
  import.meta.url
);

/** Past its lane's limit a job fails, and its thread or process is ended. */
const LIMIT_MS: Record<Lane, number> = {
  short: 30_000,
  long: 5 * 60_000,
  photo: 60_000,
  apart: 5 * 60_000,
};

const startPool = (lane: Lane, idleMs: number): Piscina<JobTask, JobReply> =>
  new Piscina({
    filename: WORKER.href,
    minThreads: 0,
    ...(lane === 'photo' ? { maxThreads: 1, concurrentTasksPerWorker: 4 } : { maxThreads: 2 }),
    idleTimeout: idleMs,
    niceIncrement: lane === 'long' ? 10 : 0,
    // A job that runs away ends its own thread, not the server.
    resourceLimits: { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 12 },
  });

/** Resolves once the process has ended, and so given back its memory. */
async function runApart(task: JobTask, signal: AbortSignal): Promise<JobReply> {
  const child = fork(WORKER, {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    signal,
    killSignal: 'SIGKILL',
  });
  let reply: JobReply | undefined;
  child.once('message', (message: JobReply) => (reply = message)).send(task);
  const [code, killedBy] = await once(child, 'close');
  if (!reply) throw new Error(`The process for ${task.name} ended with ${killedBy ?? code}`);
  return reply;
}

/**
 * Runs jobs on threads, which start on first use and end after `idleMs` of rest. Jobs of one kind
 * run one at a time, so a crowd of them holds one thread and one job's memory, and delays no other kind.
 */
export function pooledJobs(idleMs = 60_000): Jobs {
  const pools = new Map<Lane, Piscina<JobTask, JobReply>>();
  const lastOfKind = new Map<string, Promise<unknown>>();

  function poolFor(lane: Lane): Piscina<JobTask, JobReply> {
    if (!pools.has(lane)) pools.set(lane, startPool(lane, idleMs));
    return pools.get(lane)!;
  }

  /** A resting thread keeps what its last job left, and the next job needs the room. */
  async function endRestingThreads(): Promise<void> {
    for (const lane of ['short', 'long'] as const) {
      const pool = pools.get(lane);
      if (!pool || pool.idleThreads < pool.threads.length || pool.queueSize > 0) continue;
      pools.delete(lane);
      await pool.destroy();
    }
  }

  async function runNow(lane: Lane, task: JobTask): Promise<unknown> {
    if (lane === 'apart') await endRestingThreads();
    const signal = AbortSignal.timeout(LIMIT_MS[lane]);
    const running = lane === 'apart' ? runApart(task, signal) : poolFor(lane).run(task, { signal });
    const reply = await running.catch((error: NodeJS.ErrnoException) => {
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
