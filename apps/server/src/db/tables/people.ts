import type { AgeBand, Child, Membership, Role, ScoreConflict } from '@sprout/core';

import type { Flag } from '../database';
import type { Json } from './common';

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
  /** One per `Idempotency-Key` that succeeded. */
  receipts: { userId: string; key: string; request: string; recordId: string | null; atMs: number };
  receiptConflicts: {
    userId: string;
    key: string;
    recordId: string;
    conflicts: Json<ScoreConflict[]>;
    atMs: number;
  };
  kindergartens: {
    id: string;
    name: string;
    timeZone: string;
    createdBy: string;
    createdAt: string;
  };
  audits: {
    id: string;
    kindergartenId: string;
    userId: string;
    action: string;
    subjectId: string;
    detail: string | null;
    at: string;
    seq: number;
  };
  memberships: {
    id: string;
    kindergartenId: string;
    userId: string;
    role: Role;
    status: Membership['status'];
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
  uploads: {
    id: string;
    name: string;
    contentType: string;
    isPhoto: Flag;
    size: number;
    createdBy: string;
    createdAt: string;
  };
  /** Uploads that have no row yet, and whose files may already be on the disk. */
  arrivingUploads: { id: string; atMs: number };
  /** Uploads whose rows are gone, and whose files may still be on the disk. */
  deletedUploads: { id: string };
  attachments: { uploadId: string; recordKind: string; recordId: string; childId: string | null };
}

export const PEOPLE_TABLES = [
  'users',
  'sessions',
  'failedAttempts',
  'receipts',
  'receiptConflicts',
  'kindergartens',
  'audits',
  'memberships',
  'classes',
  'memberClasses',
  'children',
  'guardianships',
  'invites',
  'uploads',
  'attachments',
  'arrivingUploads',
  'deletedUploads',
] as const;
