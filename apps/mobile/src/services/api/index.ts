import { setOffline } from '@/store/connection';
import { activeMembershipOf, endSession, type SessionState, useSession } from '@/store/session';
import { isUnreachable } from '@/utils/failure';
import {
  type Api,
  apiOver,
  type CallOptions,
  type InputOf,
  type OperationName,
  type OutputOf,
} from '@sprout/core';

import { asApiError } from './errors';
import { type Credentials, httpApi } from './http';

export { asApiError } from './errors';
export type { Credentials } from './http';

type Backend = (credentials: Credentials) => Api;

let backend: Backend = httpApi;

/** Puts another `Api`, such as the in-memory one, in place of the server. */
export function replaceBackend(replacement: Backend): void {
  backend = replacement;
}

/** Calls an operation whose name is only known as a type. */
export const call = <N extends OperationName>(
  client: Api,
  name: N,
  input: InputOf<N>,
  options?: CallOptions
): Promise<OutputOf<N>> => client[name](input, options);

/** Every outcome tells whether the server is in reach, and a 401 ends the session that got it. */
export const apiFor = (credentials: () => Credentials): Api =>
  apiOver(async (name, input, options) => {
    const used = credentials();
    try {
      const answer = await call(backend(used), name, input as InputOf<typeof name>, options);
      setOffline(false);
      return answer;
    } catch (thrown) {
      const error = asApiError(thrown);
      setOffline(isUnreachable(error));
      const current = used.token !== null && used.token === useSession.getState().token;
      if (error.code === 'unauthenticated' && current) void endSession();
      throw error;
    }
  });

export const credentialsOf = (session: SessionState): Credentials => ({
  server: session.server,
  token: session.token,
  role: activeMembershipOf(session)?.role ?? null,
});

/** The API as the signed-in user, in their active role. */
export const api: Api = apiFor(() => credentialsOf(useSession.getState()));
