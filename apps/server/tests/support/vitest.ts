import { onTestFinished } from 'vitest';

import type { ApiError } from '@sprout/core';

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

export const statusOf = async (call: Promise<unknown>): Promise<number> =>
  (await refusal(call)).status;
