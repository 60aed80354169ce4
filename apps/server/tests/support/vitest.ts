import { onTestFinished } from 'vitest';

import { ApiError } from '@sprout/core';

import { createBackend, createSchool } from './index';

/** A backend and a school for one test, on a clock that stands still. */
export async function setUp({ startAt = '2027-03-01T08:00:00Z', timeZone = 'UTC' } = {}) {
  const backend = await createBackend({ startAt });
  onTestFinished(backend.close);
  return { backend, ...(await createSchool(backend, { timeZone })) };
}

/** The error that a call is refused with. */
export const refusal = (call: Promise<unknown>): Promise<ApiError> =>
  call.then(
    () => Promise.reject(new Error('The call was expected to be refused')),
    (error: ApiError) => error
  );

/** A call's answer or its refusal, with any success counted as 200. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    body => ({ status: 200, body }),
    error => {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, details } = error;
      return { status, body: { code, message, details } };
    }
  );

export const statusOf = async (call: Promise<unknown>): Promise<number> =>
  (await refusal(call)).status;

/** 200, or the status of the refusal. */
export const endingOf = async (call: Promise<unknown>) => (await outcomeOf(call)).status;
