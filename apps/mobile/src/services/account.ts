import { replaceEqualDeep } from '@tanstack/react-query';

import { hearServerTime } from '@/store/clock';
import { changeSession, useSession } from '@/store/session';
import type { Api, Membership, OutputOf } from '@sprout/core';

import { apiFor } from './api';

/** The API for what concerns the account rather than one of its roles. */
export const accountApi = (token: string | null): Api => {
  const { server } = useSession.getState();
  return apiFor(() => ({ server, token, role: null }));
};

export const soleMembershipId = ([first, second]: Membership[]): string | null =>
  first && !second ? first.id : null;

/** The user and their memberships. The same answer sets the app's clock. */
export async function fetchMe(
  token: string
): Promise<Pick<OutputOf<'getMe'>, 'user' | 'memberships'>> {
  const { user, memberships, now } = await accountApi(token).getMe({});
  hearServerTime(now);
  return { user, memberships };
}

let latestRequest = 0;
let latestAnswer = 0;

/** Reloads the user and their memberships. Losing the active one leads to Join or Create. */
export async function refreshMe(): Promise<void> {
  const { token } = useSession.getState();
  if (token === null) return;
  const request = ++latestRequest;
  const me = await fetchMe(token);

  const session = useSession.getState();
  if (session.token !== token || request < latestAnswer) return;
  latestAnswer = request;
  const known = { user: session.user, memberships: session.memberships };
  const fresh = replaceEqualDeep(known, me);
  if (fresh === known) return;
  const stillActive = me.memberships.some(({ id }) => id === session.activeId);
  await changeSession({ ...fresh, activeId: stillActive ? session.activeId : null });
}

/** For where nobody waits for the answer. */
export const checkAccount = (): void => void refreshMe().catch(() => undefined);
