import { ApiError } from '@sprout/core';

import { inlineJobs, type JobInput, type JobName } from './jobs';

export interface JobTask {
  name: JobName;
  input: JobInput<JobName>;
}

/** An error loses its class and fields between threads, so a refusal travels as a value. */
export type JobReply =
  { output: unknown } | { refusal: Pick<ApiError, 'code' | 'message' | 'details'> };

const jobs = inlineJobs();

export default async function runTask({ name, input }: JobTask): Promise<JobReply> {
  try {
    return { output: await jobs.run(name, input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, message, details } = error;
    return { refusal: { code, message, details } };
  }
}
