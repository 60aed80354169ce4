import type { AssessmentRow } from './store';
import { scorersOf } from '../db/authorship';
import type { Db } from '../db/database';
import { fromJson } from '../db/tables/common';

type Authored = Pick<AssessmentRow, 'createdBy' | 'authorship'>;

const assessorsOf = ({ createdBy, authorship }: Authored): string[] => [
  ...new Set([createdBy, ...scorersOf(fromJson(authorship))]),
];

/** Makes the function that names, for any of these, who started it and whose scores it holds. */
export async function assessorNamesOf(
  db: Db,
  assessments: readonly Authored[]
): Promise<(assessment: Authored) => string> {
  const ids = [...new Set(assessments.flatMap(assessorsOf))];
  const users =
    ids.length === 0
      ? []
      : await db.selectFrom('users').select(['id', 'displayName']).where('id', 'in', ids).execute();
  const names = new Map(users.map(user => [user.id, user.displayName]));
  return assessment =>
    assessorsOf(assessment)
      .map(id => names.get(id))
      .join(', ');
}
