import { sql, type RawBuilder } from 'kysely';

import { badField } from '@sprout/core';

import { demandReach, openIn, within, type Reach } from '../access';
import type { Context } from '../kernel/context';

/** Names places or the kindergarten but never both, so that the database takes the narrower index. */
export const rowsInReach = (reach: Reach, table: string): RawBuilder<boolean> =>
  reach.everything
    ? sql`${sql.ref(`${table}.kindergartenId`)} = ${reach.kindergartenId}`
    : within(reach, `${table}.classId`);

/** Checks access to a list of quality data, and answers its filter. */
export async function allowList(
  ctx: Context,
  table: string,
  { kindergartenId, classId }: { kindergartenId: string; classId?: string | undefined }
): Promise<RawBuilder<boolean>> {
  const reach = demandReach(ctx.caller, 'quality.read', kindergartenId);
  if (classId !== undefined) {
    await openIn(ctx, kindergartenId, 'places', classId);
    return sql`${sql.ref(`${table}.classId`)} = ${classId}`;
  }
  return rowsInReach(reach, table);
}

export interface Period {
  from?: string | undefined;
  to?: string | undefined;
}

/** A period's first and last day, with an open end put beyond any date that can be stored. */
export function boundsOf({ from = '1000-01-01', to = '2999-12-31' }: Period): [string, string] {
  if (from > to) throw badField('to', 'Must not be before the start');
  return [from, to];
}
