import { sql, type RawBuilder } from 'kysely';

import { noAccess, type Role, extentOf, type Action } from '@sprout/core';

import type { Placeholders } from '../db/precompiled';

/** One active membership. */
export interface Grant {
  kindergartenId: string;
  timeZone: string;
  role: Role;
  classIds: readonly string[];
  /** For a teacher, the areas that she looks after. Only rights to a `place` reach them. */
  areaIds: readonly string[];
  /** For a parent, the children linked to them. */
  childIds: readonly string[];
  /** False for a family whose children have all left, or been unlinked. */
  takesPart: boolean;
}

/** Read from the database on every request, so that a removal takes effect at once. */
export interface Caller {
  userId: string;
  displayName: string;
  tokenHash: string;
  /** Narrowed to the role that the request names. */
  grants: readonly Grant[];
}

/** Where a record belongs. A child's records are in the class that the child is in now. */
export interface Scope {
  kindergartenId: string;
  classId?: string | null;
  childId?: string | null;
}

const placesOf = (grant: Grant): string[] => [...grant.classIds, ...grant.areaIds];

export const can = (caller: Caller, action: Action, scope: Scope): boolean =>
  caller.grants.some(grant => {
    if (grant.kindergartenId !== scope.kindergartenId) return false;
    const extent = extentOf(action, grant.role);
    if (extent === 'class') return grant.classIds.includes(scope.classId ?? '');
    if (extent === 'place') return placesOf(grant).includes(scope.classId ?? '');
    if (extent === 'child') return grant.childIds.includes(scope.childId ?? '');
    return extent === 'kindergarten';
  });

export function demand(caller: Caller, action: Action, scope: Scope): void {
  if (!can(caller, action, scope)) throw noAccess();
}

/** Whether what is meant for the whole kindergarten, such as its notices and resources, is for the caller. */
export const takesPart = ({ grants }: Caller, { kindergartenId }: Scope): boolean =>
  grants.some(grant => grant.kindergartenId === kindergartenId && grant.takesPart);

/** The part of a kindergarten in which the caller may do something. */
export interface Reach {
  kindergartenId: string;
  everything: boolean;
  classIds: string[];
  childIds: string[];
}

/** Undefined if none of the caller's roles there has this right. */
export function findReach(
  caller: Caller,
  action: Action,
  kindergartenId: string
): Reach | undefined {
  let reach: Reach | undefined;
  for (const grant of caller.grants) {
    const extent = grant.kindergartenId === kindergartenId && extentOf(action, grant.role);
    if (!extent) continue;
    reach ??= { kindergartenId, everything: false, classIds: [], childIds: [] };
    if (extent === 'kindergarten') reach.everything = true;
    else if (extent === 'class') reach.classIds.push(...grant.classIds);
    else if (extent === 'place') reach.classIds.push(...placesOf(grant));
    else reach.childIds.push(...grant.childIds);
  }
  return reach;
}

export function demandReach(caller: Caller, action: Action, kindergartenId: string): Reach {
  const reach = findReach(caller, action, kindergartenId);
  if (!reach) throw noAccess();
  return reach;
}

/** A list's filter, given the columns that hold each row's class and child. It does not filter by kindergarten. */
export function within(
  reach: Reach | Placeholders<Reach> | undefined,
  classColumn: string,
  childColumn?: string
): RawBuilder<boolean> {
  if (reach?.everything) return sql`1 = 1`;
  const oneOf = (column: string | undefined, ids: unknown[] = []): RawBuilder<boolean>[] =>
    column && ids.length > 0 ? [sql`${sql.ref(column)} in (${sql.join(ids)})`] : [];
  const ways = [...oneOf(classColumn, reach?.classIds), ...oneOf(childColumn, reach?.childIds)];
  return ways.length > 0 ? sql`(${sql.join(ways, sql` or `)})` : sql`1 = 0`;
}
