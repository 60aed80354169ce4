import { ApiError } from '@sprout/core';

import type { Services } from '../kernel/context';

export const USUAL_RESERVE_BYTES = 500 * 1024 * 1024;

export const isUnderReserve = async ({ files, policy }: Services): Promise<boolean> =>
  (await files.freeBytes()) < policy.reserveBytes;

export async function refuseUnderReserve(services: Services): Promise<void> {
  if (!(await isUnderReserve(services))) return;
  throw new ApiError(
    'storage_full',
    'The server is out of space for photos and files. Tell whoever runs it.'
  );
}
