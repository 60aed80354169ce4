import { noAccess, notFound } from '@sprout/core';
import type { Action } from '@sprout/core';

import { assessmentRules } from './assessments';
import { demand, type Caller } from './caller';
import { familyRules } from './family';
import { locate, type Located, type RecordKind } from './locate';
import { peopleRules } from './people';
import { qualityRules } from './quality';
import type { ReadRules } from './read-rule';
import { lock, type Db } from '../db/database';

interface Asker {
  db: Db;
  caller: Caller;
}

const READ_RULES: ReadRules<RecordKind> = {
  ...peopleRules,
  ...assessmentRules,
  ...qualityRules,
  ...familyRules,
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
