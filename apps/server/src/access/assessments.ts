import { sql, type RawBuilder } from 'kysely';

import { can, findReach, within, type Caller, type Scope } from './caller';
import type { ReadRules } from './read-rule';

// A child's staff see all of the child's assessments. The family sees a released report and the
// assessment behind it, and nothing else: no draft, and no report that is held for review.

export const seesUnreleased = (caller: Caller, scope: Scope): boolean =>
  can(caller, 'assessment.write', scope);

export const maySeeResult = (
  caller: Caller,
  { scope, releasedAt }: { scope: Scope; releasedAt: string | null }
): boolean =>
  seesUnreleased(caller, scope) ||
  (typeof releasedAt === 'string' && can(caller, 'child.read', scope));

/** What any family may be shown, in a query that has `reports`, by a left join too. */
export const isReleased = sql<boolean>`reports."releasedAt" is not null`;

/** The same rule for a query over one child whom the caller may read. */
export const visibleResultsOf = (caller: Caller, scope: Scope): RawBuilder<boolean> =>
  seesUnreleased(caller, scope) ? sql`1 = 1` : isReleased;

/** The same rule for a query that also has `children`. It does not filter by kindergarten. */
export function visibleResults(caller: Caller, kindergartenId: string): RawBuilder<boolean> {
  const [staff, family] = (['assessment.write', 'child.read'] as const).map(action =>
    within(findReach(caller, action, kindergartenId), 'children.classId', 'children.id')
  );
  return sql`(${staff} or (${family} and ${isReleased}))`;
}

export const assessmentRules: ReadRules<'assessments' | 'reports'> = {
  assessments: ['assessment', maySeeResult],
  reports: ['report', maySeeResult],
};
