import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { DEFAULT_SERVER } from '@/config/server';
import { dayIn } from '@/utils/dates';
import { parseStored } from '@/utils/stored-text';
import { type Membership, membershipSchema, userSchema } from '@sprout/core';

import { serverNow } from './clock';

const STORAGE_KEY = 'sprout.session';

const sessionSchema = z.object({
  server: z.string().default(DEFAULT_SERVER),
  token: z.string().nullable(),
  user: userSchema.nullable(),
  memberships: z.array(membershipSchema),
  /** The membership in use; null on Join or Create. */
  activeId: z.string().nullable(),
});

type Session = z.infer<typeof sessionSchema>;

export interface SessionState extends Session {
  hydrated: boolean;
}

export const SIGNED_OUT = { token: null, user: null, memberships: [], activeId: null };

export const useSession = create<SessionState>(() => ({
  hydrated: false,
  server: DEFAULT_SERVER,
  ...SIGNED_OUT,
}));

export async function loadSession(): Promise<void> {
  const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useSession.setState({ ...parseStored(sessionSchema, text), hydrated: true });
}

/** A session that cannot be stored still works until the app is closed. */
export async function changeSession(change: Partial<Session>): Promise<void> {
  useSession.setState(change);
  const { hydrated, server, ...session } = useSession.getState();
  // The default is left out, so that it follows a new build or a computer's new address.
  const stored = { ...session, server: server === DEFAULT_SERVER ? undefined : server };
  try {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(stored));
  } catch {
    await AsyncStorage.removeItem(STORAGE_KEY).catch(console.warn);
  }
}

export const endSession = (): Promise<void> => changeSession(SIGNED_OUT);

export const activeMembershipOf = ({ memberships, activeId }: Session): Membership | null =>
  memberships.find(membership => membership.id === activeId) ?? null;

/** Whose cache and queue these are; null while signed out. */
export const accountOf = ({ server, user }: Session): string | null =>
  user && `${user.id}@${encodeURIComponent(server)}`;

export const todayOf = (session: Session): string =>
  dayIn(activeMembershipOf(session)?.timeZone ?? 'UTC', serverNow());

export const useActiveMembership = (): Membership | null => useSession(activeMembershipOf);

/** For screens inside the tabs. One that is closing after sign-out keeps its last membership. */
export function useMembership(): Membership {
  const active = useActiveMembership();
  const [first] = useState(active);
  const membership = active ?? first;
  if (!membership) throw new Error('This screen needs an active membership');
  return membership;
}
