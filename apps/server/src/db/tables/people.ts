import type { AgeBand, Child, Kindergarten, Membership, Role } from '@sprout/core';

import type { Json } from './common';
import type { Flag } from '../database';

export interface PeopleTables {
  users: {
    id: string;
    loginKey: string;
    phoneOrEmail: string;
    displayName: string;
    passwordHash: string;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; lastUsedMs: number };
  failedAttempts: { id: string; bucket: string; atMs: number };
  kindergartens: {
    id: string;
    name: string;
    timeZone: string;
    reviewReports: Flag;
    closedDays: Json<Kindergarten['closedDays']>;
    createdBy: string;
    createdAt: string;
  };
  memberships: {
    id: string;
    kindergartenId: string;
    userId: string;
    role: Role;
    status: Membership['status'];
    /** Whether a parent has had a child linked since they joined. */
    wasLinked: Flag;
    seq: number;
  };
  classes: {
    id: string;
    kindergartenId: string;
    name: string;
    sortName: string;
    ageBand: AgeBand;
    archived: Flag;
    createdBy: string;
  };
  memberClasses: { membershipId: string; classId: string };
  children: {
    id: string;
    kindergartenId: string;
    classId: string;
    name: string;
    sortName: string;
    birthDate: string;
    sex: Child['sex'];
    photoUrl: string | null;
    archived: Flag;
    createdBy: string;
  };
  guardianships: {
    id: string;
    childId: string;
    userId: string;
    relation: string;
    createdBy: string;
    seq: number;
  };
  invites: {
    id: string;
    kindergartenId: string;
    code: string;
    role: Role;
    classId: string | null;
    childId: string | null;
    expiresAt: string;
    usedBy: string | null;
    createdBy: string;
    seq: number;
  };
  /** A code that does not work for somebody, as it was made before their access ended. */
  inviteBars: { inviteId: string; userId: string };
}

export const PEOPLE_TABLES = [
  'users',
  'sessions',
  'failedAttempts',
  'kindergartens',
  'memberships',
  'classes',
  'memberClasses',
  'children',
  'guardianships',
  'invites',
  'inviteBars',
] as const;
