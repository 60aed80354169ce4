import { parseServerAddress } from '@/config/server';
import { confirm } from '@/store/overlays';
import { useQueueSummary } from '@/store/queue';
import { changeSession, endSession, SIGNED_OUT, useSession } from '@/store/session';
import { countOf } from '@/utils/wording';
import type { InputOf } from '@sprout/core';

import { accountApi, fetchMe, soleMembershipId } from './account';
import { discardAllDrafts } from './sync/running-queue';

export { refreshMe } from './account';

async function enter({ token }: { token: string }): Promise<void> {
  const me = await fetchMe(token);
  await changeSession({ token, ...me, activeId: soleMembershipId(me.memberships) });
}

export const signIn = (input: InputOf<'login'>): Promise<void> =>
  accountApi(null).login(input).then(enter);

export const signInWithCode = (input: InputOf<'redeemResetCode'>): Promise<void> =>
  accountApi(null).redeemResetCode(input).then(enter);

export async function deleteAccount(input: InputOf<'deleteAccount'>): Promise<void> {
  await accountApi(useSession.getState().token).deleteAccount(input);
  await discardAllDrafts();
  await endSession();
}

export async function register(input: InputOf<'register'>): Promise<void> {
  const { token, user } = await accountApi(null).register(input);
  await changeSession({ ...SIGNED_OUT, token, user });
}

/** Asks first if anything is unsent, and answers whether the user went ahead. */
export async function signOut(): Promise<boolean> {
  const { unsent, storageFailed } = useQueueSummary.getState();
  const goAhead =
    unsent === 0 ||
    (await confirm({
      title: `${countOf(unsent, 'draft')} not sent yet`,
      message: storageFailed
        ? 'This device could not store your latest changes. If you sign out now, they may be lost.'
        : 'Unsent work stays on this device, hidden from other users, until you sign in here again.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      danger: true,
    }));
  if (!goAhead) return false;

  // Signing out works with no signal too: the token is then gone from the device, and expires.
  accountApi(useSession.getState().token)
    .logout({})
    .catch(() => undefined);
  await endSession();
  return true;
}

export const activate = (membershipId: string | null): void =>
  void changeSession({ activeId: membershipId });

/** For Sign in, so that a token is never sent to a server other than its own. */
export function setServer(address: string): void {
  const server = parseServerAddress(address);
  if (server === useSession.getState().server) return;
  void endSession();
  void changeSession({ server });
}
