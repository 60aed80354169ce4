import { noAccess, notFound } from '@sprout/core';

import type { Action } from './actions';
import { can, demand, type Caller, type Scope } from './caller';
import { locate, type Located, type RecordKind } from './locate';
import { lock, type Db } from '../db/database';

interface Asker {
  db: Db;
  caller: Caller;
}

type Participants = Pick<Located<'threads'>, 'teacherId' | 'guardianId' | 'scope'>;

/** The side of a thread on which the caller may still take part. */
export function sideIn(
  caller: Caller,
  { teacherId, guardianId, scope }: Participants
): 'teacher' | 'guardian' | undefined {
  if (caller.userId === teacherId && can(caller, 'thread.joinAsTeacher', scope)) return 'teacher';
  if (caller.userId === guardianId && can(caller, 'thread.joinAsGuardian', scope))
    return 'guardian';
  return undefined;
}

const needs =
  (action: Action) =>
  (caller: Caller, { scope }: { scope: Scope }): boolean =>
    can(caller, action, scope);

const mayFollow = (caller: Caller, thread: Participants): boolean =>
  sideIn(caller, thread) !== undefined || can(caller, 'thread.oversee', thread.scope);

const READ_RULES: {
  [K in RecordKind]: [noun: string, rule: (caller: Caller, record: Located<K>) => boolean];
} = {
  kindergartens: ['kindergarten', needs('kindergarten.read')],
  memberships: [
    'membership',
    (caller, { userId, role, status, classIds, scope }) =>
      can(caller, 'member.manage', scope) ||
      (userId === caller.userId && can(caller, 'kindergarten.read', scope)) ||
      (role === 'parent' &&
        status === 'active' &&
        (classIds?.split(',') ?? []).some(classId =>
          can(caller, 'member.seeParents', { ...scope, classId })
        )),
  ],
  invites: ['invite', needs('member.manage')],
  classes: ['class', needs('class.read')],
  children: ['child', needs('child.read')],
  guardianships: ['guardianship', needs('child.read')],
  forms: [
    'framework or template',
    (caller, { kind, scope }) =>
      can(caller, kind === 'framework' ? 'kindergarten.read' : 'template.read', scope),
  ],
  terms: ['term', needs('kindergarten.read')],
  assessments: [
    'assessment',
    (caller, { status, scope }) =>
      can(caller, status === 'draft' ? 'assessment.write' : 'child.read', scope),
  ],
  reports: ['report', needs('child.read')],
  assignments: ['assignment', needs('quality.manage')],
  qualityRecords: [
    'record',
    (caller, { kind, status, scope }) =>
      can(
        caller,
        kind === 'inspection' && status === 'draft' ? 'inspection.write' : 'quality.read',
        scope
      ),
  ],
  actionItems: ['action item', needs('quality.read')],
  observations: ['observation', needs('child.read')],
  growthBooks: [
    'growth book',
    (caller, { status, scope }) =>
      can(caller, status === 'draft' ? 'book.write' : 'child.read', scope),
  ],
  threads: ['thread', mayFollow],
  messages: ['message', mayFollow],
  notices: [
    'notice',
    (caller, { classId, scope }) =>
      can(caller, classId === null ? 'kindergarten.read' : 'class.read', scope),
  ],
  resources: ['resource', needs('kindergarten.read')],
};

export const mayRead = <K extends RecordKind>(
  caller: Caller,
  kind: K,
  record: Located<K>
): boolean => READ_RULES[kind][1](caller, record);

/** A record that the caller may read and, if an action is named, act on. Otherwise 404 or 403. */
export async function open<K extends RecordKind>(
  { db, caller }: Asker,
  kind: K,
  id: string,
  action?: Action
): Promise<Located<K>> {
  const record = await locate(db, kind, id);
  if (!record) throw notFound(READ_RULES[kind][0]);
  if (!mayRead(caller, kind, record)) throw noAccess();
  if (action) demand(caller, action, record.scope);
  return record;
}

/** The same for a change that depends on the record's state: other such changes wait for this transaction. */
export async function openLocked<K extends RecordKind>(
  asker: Asker,
  kind: K,
  id: string,
  action?: Action
): Promise<Located<K>> {
  await lock(asker.db, id);
  return open(asker, kind, id, action);
}

/** For an id inside a body: it must also belong to the kindergarten that the request is about. */
export async function openIn<K extends RecordKind>(
  asker: Asker,
  kindergartenId: string,
  kind: K,
  id: string,
  action?: Action
): Promise<Located<K>> {
  const record = await open(asker, kind, id, action);
  if (record.scope.kindergartenId !== kindergartenId) throw noAccess();
  return record;
}
