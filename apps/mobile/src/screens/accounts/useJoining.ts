import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { accountApi } from '@/services/account';
import { activate, refreshMe } from '@/services/session';
import { refreshQueries } from '@/services/sync/query-client';
import { useInvitation } from '@/store/invitation';
import { useSession } from '@/store/session';
import { newId } from '@/utils/ids';
import { type InvitePreview, type Membership, outdatedBy } from '@sprout/core';

export interface Attempt {
  code: string;
  invite: InvitePreview;
  idempotencyKey: string;
}

interface Joining {
  /** Finds out what a code is for, without using it. */
  lookUp: (code: string) => Promise<Attempt>;
  join: (attempt: Attempt, relation?: string) => Promise<void>;
  create: (input: { name: string }) => Promise<void>;
}

/**
 * The two ways into a kindergarten. Each is a write and then a read of the new membership, and a
 * retry after either has failed neither spends a code nor creates a kindergarten twice.
 */
export const useJoining = (): Joining => {
  const navigation = useNavigation();
  const api = accountApi(useSession(session => session.token));
  const [kindergartenId] = useState(newId);
  const latest = useRef<Attempt>(null);

  const enter = async (
    { kindergartenId, role }: Pick<Membership, 'kindergartenId' | 'role'>,
    childId: string | null = null
  ) => {
    await refreshMe();
    const { memberships, activeId } = useSession.getState();
    const membershipId = memberships.find(
      held => held.kindergartenId === kindergartenId && held.role === role
    )?.id;
    if (membershipId && childId) useInvitation.setState({ landing: { membershipId, childId } });
    // A further invite for the active role only adds its class or child.
    if (membershipId !== activeId) activate(membershipId ?? null);
    else if (!childId && navigation.canGoBack()) navigation.goBack();
  };

  return {
    lookUp: async code => {
      if (latest.current?.code !== code)
        latest.current = {
          code,
          invite: await api.previewInvite({ code }),
          idempotencyKey: newId(),
        };
      return latest.current;
    },
    join: async ({ code, invite, idempotencyKey }, relation) => {
      const { membership } = await api.redeemInvite({ code, relation }, { idempotencyKey });
      void refreshQueries(outdatedBy('redeemInvite'));
      await enter(membership, invite.childId);
    },
    create: async ({ name }) => {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const stored = await api.createKindergarten({ id: kindergartenId, name, timeZone });
      // An unanswered try may have stored it under a name that has been corrected since.
      if (stored.name !== name) await api.updateKindergarten({ id: kindergartenId, name });
      await enter({ kindergartenId, role: 'principal' });
    },
  };
};
