import { isMainThread } from 'node:worker_threads';

import { ApiError } from '@sprout/core';

import { JOBS } from './jobs';

export interface JobTask {
  name: string;
  input: unknown;
}

/** An error loses its class and fields between threads, so a refusal travels as a value. */
export type JobReply =
  { output: unknown } | { refusal: Pick<ApiError, 'code' | 'message' | 'details'> };

export default async function runTask({ name, input }: JobTask): Promise<JobReply> {
  const job = JOBS.find(each => each.name === name);
  if (!job) throw new Error(`The job ${name} is not listed in wiring/jobs.ts`);
  try {
    return { output: await (await job.load())(input as never) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, message, details } = error;
    return { refusal: { code, message, details } };
  }
}

// Started as a process of its own, for one task.
if (isMainThread && process.send) {
  // A Ctrl-C reaches this process too, and the server still wants the answer.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.once('message', async (task: JobTask) => {
    process.send!(await runTask(task), () => process.exit());
  });
}
