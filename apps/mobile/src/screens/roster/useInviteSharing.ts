import { TEXT_SHARING, type TextSharing } from '@/services/share-text';
import { useMembership, useSession } from '@/store/session';
import { longDay } from '@/utils/dates';
import type { Invite } from '@sprout/core';

type InviteSharing = Omit<TextSharing, 'send'> & { share: (invite: Invite) => Promise<void> };

/** Passes on an invite with all that its receiver needs: where to go, and the code. */
export const useInviteSharing = (): InviteSharing => {
  const { kindergartenName } = useMembership();
  const server = useSession(session => session.server);
  const { send, ...look } = TEXT_SHARING;

  return {
    ...look,
    share: ({ role, code, expiresAt }) =>
      send(
        `Join ${kindergartenName} on Sprout as a ${role}. Register at ${server}/app/ and enter the code ${code}. It works once, until ${longDay(expiresAt)}.`
      ),
  };
};
