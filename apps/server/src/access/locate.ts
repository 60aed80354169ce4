import { sql, type RawBuilder } from 'kysely';

import type { Scope } from './caller';
import type { Db, Flag } from '../db/database';
import { classIdsOfMember } from '../db/member-classes';
import { precompiled, type Placeholders } from '../db/precompiled';
import type { Tables } from '../db/tables';

interface Placement {
  columns: RawBuilder<unknown>;
  joins?: RawBuilder<unknown>;
}

const own: Placement = { columns: sql`t.*` };
const withChild: Placement = {
  columns: sql`t.*, c."kindergartenId", c."classId" as "presentClassId"`,
  joins: sql`join children c on c.id = t."childId"`,
};

/** How to read, with a record, the columns that say where it belongs. */
const PLACEMENTS = {
  kindergartens: { columns: sql`t.*, t.id as "kindergartenId"` },
  memberships: {
    columns: sql`t.*, ${classIdsOfMember('t.id')} as "classIds"`,
  },
  invites: own,
  classes: { columns: sql`t.*, t.id as "classId"` },
  areas: { columns: sql`t.*, t.id as "classId"` },
  places: { columns: sql`t.*, t.id as "classId"` },
  children: {
    columns: sql`t.*, t.id as "childId", c.archived as "classArchived"`,
    joins: sql`join classes c on c.id = t."classId"`,
  },
  guardianships: withChild,
  forms: own,
  terms: own,
  assessments: {
    columns: sql`${withChild.columns}, r."releasedAt"`,
    joins: sql`${withChild.joins} left join reports r on r."assessmentId" = t.id`,
  },
  reports: withChild,
  assignments: own,
  qualityRecords: own,
  actionItems: own,
  observations: withChild,
  growthBooks: withChild,
  threads: withChild,
  messages: {
    columns: sql`t.*, h."kindergartenId", h."childId", h."teacherId", h."guardianId", c."classId" as "presentClassId"`,
    joins: sql`join threads h on h.id = t."threadId" join children c on c.id = h."childId"`,
  },
  notices: own,
  resources: own,
} satisfies Partial<Record<keyof Tables, Placement>>;

export type RecordKind = keyof typeof PLACEMENTS;

interface JoinedColumns {
  assessments: Pick<Tables['reports'], 'releasedAt'>;
  children: { classArchived: Flag };
  memberships: { classIds: string | null };
  messages: Pick<Tables['threads'], 'childId' | 'teacherId' | 'guardianId'>;
}

export type Located<K extends RecordKind> = Tables[K] &
  (K extends keyof JoinedColumns ? JoinedColumns[K] : unknown) & { scope: Scope };

type PlacedRow = Scope & { presentClassId?: string; scope: Scope };

const finders = new Map(
  Object.entries<Placement>(PLACEMENTS).map(([kind, { columns, joins = sql`` }]) => [
    kind,
    precompiled((db, { id }: Placeholders<{ id: string }>) =>
      sql<PlacedRow>`select ${columns} from ${sql.table(kind)} t ${joins} where t.id = ${id}`.compile(
        db
      )
    ),
  ])
);

/** Finds a record with its scope, and checks nothing. */
export async function locate<K extends RecordKind>(
  db: Db,
  kind: K,
  id: string
): Promise<Located<K> | undefined> {
  const row = (await finders.get(kind)?.(db, { id }))?.[0];
  if (!row) return undefined;
  row.scope = {
    kindergartenId: row.kindergartenId,
    classId: row.presentClassId ?? row.classId,
    childId: row.childId,
  };
  return row as unknown as Located<K>;
}
