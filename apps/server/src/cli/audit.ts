import { loginKey, notFound } from '@sprout/core';

import { print, tell } from './output';
import type { Settings } from './settings';
import { withStoredData } from '../backup/stored-data';
import type { Db } from '../db/database';

export interface AuditFilter {
  since?: string;
  user?: string;
  json?: boolean;
}

interface AuditEntry {
  at: string;
  kindergarten: string;
  who: string | null;
  phoneOrEmail: string | null;
  action: string;
  subjectId: string;
  detail: string | null;
}

async function auditEntries(db: Db, { since, user }: AuditFilter): Promise<AuditEntry[]> {
  let query = db
    .selectFrom('audits')
    .innerJoin('kindergartens', 'kindergartens.id', 'audits.kindergartenId')
    .leftJoin('users', 'users.id', 'audits.userId')
    .select(['at', 'kindergartens.name as kindergarten', 'displayName as who', 'phoneOrEmail'])
    .select(['action', 'subjectId', 'detail'])
    .orderBy('at')
    .orderBy('audits.seq');
  if (since) query = query.where('at', '>=', since);
  if (user !== undefined) {
    const { id } = await db
      .selectFrom('users')
      .select('id')
      .where('loginKey', '=', loginKey(user) ?? '')
      .executeTakeFirstOrThrow(() => notFound('account'));
    query = query.where('audits.userId', '=', id);
  }
  return query.execute();
}

/** Names are users' text, which must not start a line of its own or steer the terminal. */
const lineOf = (entry: AuditEntry): string =>
  Object.values(entry)
    .map((value: string | null) => (value ?? '').replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' '))
    .join('\t')
    .trimEnd();

export async function audit(settings: Settings, filter: AuditFilter): Promise<void> {
  const entries = await withStoredData(settings, ({ reader }) => auditEntries(reader, filter));
  if (entries.length === 0) tell('No entries.');
  for (const entry of entries) print(filter.json ? JSON.stringify(entry) : lineOf(entry));
}
