import { sql } from 'kysely';

import type { Role } from '@sprout/core';

import type { Grant } from './caller';
import type { Flag } from '../db/database';
import { classIdsOfMember, memberTakesPart } from '../db/member-classes';

export interface GrantRow {
  kindergartenId: string | null;
  timeZone: string;
  role: Role;
  classIds: string | null;
  areaIds: string | null;
  childIds: string | null;
  takesPart: Flag;
}

/** The columns of a `GrantRow`, for a query that has memberships as `m` and kindergartens as `k`. */
export const GRANT_COLUMNS = sql`
  m."kindergartenId", k."timeZone", m.role,
  ${classIdsOfMember('m.id')} as "classIds",
  (select string_agg("areaId", ',') from "areaMembers" where "membershipId" = m.id) as "areaIds",
  case when m.role = 'parent' then (
    select string_agg(g."childId", ',') from guardianships g
    cross join children c
    where g."userId" = m."userId" and c.id = g."childId" and c."kindergartenId" = m."kindergartenId"
  ) end as "childIds",
  case when ${memberTakesPart('m')} then 1 else 0 end as "takesPart"`;

export function grantsIn(rows: GrantRow[], onlyRole: string | undefined): Grant[] {
  const grants: Grant[] = [];
  for (const { kindergartenId, timeZone, role, classIds, areaIds, childIds, takesPart } of rows) {
    if (kindergartenId === null || (onlyRole !== undefined && role !== onlyRole)) continue;
    grants.push({
      kindergartenId,
      timeZone,
      role,
      classIds: classIds?.split(',') ?? [],
      areaIds: areaIds?.split(',') ?? [],
      childIds: childIds?.split(',') ?? [],
      takesPart: takesPart === 1,
    });
  }
  return grants;
}
