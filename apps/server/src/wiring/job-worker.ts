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
