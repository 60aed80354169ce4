import { z } from 'zod';

import { accountOf, activeMembershipOf, type SessionState } from '@/store/session';
import { type Membership, type OperationName, operationNames } from '@sprout/core';

/** `one` holds an answer as it came, `pages` the pages read so far, and `all` a list's items. */
const shapeField = z.enum(['one', 'pages', 'all']);
export type Shape = z.infer<typeof shapeField>;

export const cacheKeySchema = z.tuple([
  z.string(),
  z.enum(operationNames),
  shapeField,
  z.record(z.string(), z.unknown()).nullable(),
]);

export type CacheKey = readonly [
  scope: string,
  name: OperationName,
  shape: Shape,
  input: object | null,
];

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: import('@sprout/core').ApiError;
  }
}

/** A cached answer belongs to one user, server, kindergarten and role. */
export const scopeFor = (
  session: SessionState,
  membership: Pick<Membership, 'kindergartenId' | 'role'> | null
): string => [accountOf(session), membership?.kindergartenId, membership?.role].join(' ');

export const scopeOf = (session: SessionState): string =>
  scopeFor(session, activeMembershipOf(session));

export const keyOf = (query: { queryKey: readonly unknown[] }): CacheKey =>
  query.queryKey as CacheKey;
