import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { api } from '@/services/api';
import { activate, refreshMe } from '@/services/session';
import { useSession } from '@/store/session';
import { newId } from '@/utils/ids';
import type { Membership } from '@sprout/core';

interface Joining {
  join: (input: { code: string }) => Promise<void>;
  create: (input: { name: string }) => Promise<void>;
}

/**
 * The two ways into a kindergarten. Each is a write and then a read of the new membership, and a
 * retry after either has failed neither spends a code nor creates a kindergarten twice.
 */
export const useJoining = (): Joining => {
  const navigation = useNavigation();
  const [kindergartenId] = useState(newId);
  const attempt = useRef<{ code: string; idempotencyKey: string }>(null);

  const enter = async ({ kindergartenId, role }: Pick<Membership, 'kindergartenId' | 'role'>) => {
    await refreshMe();
    const { memberships, activeId } = useSession.getState();
    const membership = memberships.find(
      held => held.kindergartenId === kindergartenId && held.role === role
    );
    // A further invite for the active role only adds its class or child.
    if (membership?.id !== activeId) activate(membership?.id ?? null);
    else if (navigation.canGoBack()) navigation.goBack();
  };

  return {
    join: async ({ code }) => {
      if (attempt.current?.code !== code) attempt.current = { code, idempotencyKey: newId() };
      const { membership } = await api.redeemInvite(
        { code },
        { idempotencyKey: attempt.current.idempotencyKey }
      );
      await enter(membership);
    },
    create: async ({ name }) => {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      await api.createKindergarten({ id: kindergartenId, name, timeZone });
      await enter({ kindergartenId, role: 'principal' });
    },
  };
};
