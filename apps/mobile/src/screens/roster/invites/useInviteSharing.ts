import { useKindergartenLabels } from '@/components/roster/useChildLabel';
import { ROLE_LABELS } from '@/config/labels';
import { TEXT_SHARING, type TextSharing } from '@/services/share-text';
import { useMembership, useSession } from '@/store/session';
import { longDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { type Invite, joinLink } from '@sprout/core';

interface InviteSharing extends Omit<TextSharing, 'send'> {
  /** Whom an invite is for: "Parent · Sunflower · Mia Chen". */
  captionOf: (invite: Invite) => string;
  share: (invite: Invite) => Promise<void>;
}

/** Passes on an invite with all that its receiver needs: whom it is for, where to go, and the code. */
export const useInviteSharing = (): InviteSharing => {
  const { kindergartenName } = useMembership();
  const server = useSession(session => session.server);
  const labelOf = useKindergartenLabels();
  const { send, ...look } = TEXT_SHARING;
  const childOf = ({ childId: id, childName: name }: Invite) => id && name && labelOf({ id, name });

  return {
    ...look,
    captionOf: invite => dotted(ROLE_LABELS[invite.role], invite.className, childOf(invite)),
    share: invite => {
      const { role, className, code, expiresAt } = invite;
      const child = childOf(invite);
      const who = `${role}${child ? ` of ${child}` : ''}${className ? ` in ${className}` : ''}`;
      return send(
        `Join ${kindergartenName} on Sprout as a ${who}. Open ${joinLink(server, code)} or enter the code ${code} in the app. It works once, until ${longDay(expiresAt)}.`
      );
    },
  };
};
