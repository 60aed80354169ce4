import type { Child, ClassSheetRow, ParsedInputOf, Term } from '@sprout/core';

import { placeOfTerm } from './calendar';
import { openFramework, presentAssessment, selectAssessments } from './store';
import { demandReach, open, within, type Located } from '../access';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import { fromJson } from '../db/tables/common';
import type { Context } from '../kernel/context';
import { read } from '../kernel/handler';
import { presentChild } from '../roster/children';
import { findTerm } from '../terms/store';

type SheetInput = ParsedInputOf<'getClassSheet'>;

export async function openClassSheet(
  ctx: Context,
  { id, frameworkId }: SheetInput
): Promise<Located<'classes'>> {
  const schoolClass = await open(ctx, 'classes', id, 'assessment.write');
  await openFramework(ctx, frameworkId, schoolClass.kindergartenId);
  return schoolClass;
}

/**
 * A class's children by name. An archived child is there only with an assessment, which can then
 * still be corrected. Once the term has ended it also has those who were assessed in it and have
 * since moved, as far as the caller may still see them.
 */
export async function classInTerm(
  ctx: Context,
  { id, frameworkId, term: termName }: SheetInput,
  kindergartenId: string
): Promise<{ children: Child[]; term: Term | undefined; earlier: Term[] }> {
  const { db, caller } = ctx;
  const term = await findTerm(db, kindergartenId, termName);
  const { earlier, ended } = await placeOfTerm(ctx, kindergartenId, term?.id);
  let ids = db
    .selectFrom('children')
    .select('id')
    .where('classId', '=', id)
    .where(eb =>
      eb.or([
        eb('archived', '=', 0),
        eb.exists(
          eb
            .selectFrom('assessments')
            .select('assessments.id')
            .whereRef('childId', '=', 'children.id')
            .where('frameworkId', '=', frameworkId)
            .where('termId', '=', term?.id ?? '')
        ),
      ])
    );
  if (term && ended) {
    ids = ids.union(
      db
        .selectFrom('assessments')
        .select('childId as id')
        .where('termId', '=', term.id)
        .where('frameworkId', '=', frameworkId)
        .where('classId', '=', id)
    );
  }
  const children = await db
    .selectFrom('children')
    .selectAll()
    .where('id', 'in', ids)
    .where(within(demandReach(caller, 'assessment.write', kindergartenId), 'classId'))
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  return { children: children.map(presentChild), term, earlier };
}

/** By child, the scores of their latest submitted assessment in one of the `earlier` terms. */
async function lastScoresOf(
  db: Db,
  childIds: string[],
  frameworkId: string,
  earlier: readonly Term[]
): Promise<Map<string, ClassSheetRow['lastScores']>> {
  const distances = new Map(earlier.map((term, distance) => [term.id, distance]));
  const submitted = await db
    .selectFrom('assessments')
    .select(['id', 'childId', 'termId'])
    .where('childId', 'in', childIds)
    .where('frameworkId', '=', frameworkId)
    .where('status', '=', 'submitted')
    .execute();
  const nearest = new Map<string, { id: string; distance: number }>();
  for (const { id, childId, termId } of submitted) {
    const distance = distances.get(termId) ?? Infinity;
    if (distance < (nearest.get(childId)?.distance ?? Infinity))
      nearest.set(childId, { id, distance });
  }
  if (nearest.size === 0) return new Map();

  const ids = Array.from(nearest.values(), ({ id }) => id);
  const rows = await db
    .selectFrom('assessments')
    .select(['childId', 'scores'])
    .where('id', 'in', ids)
    .execute();
  return new Map(
    rows.map(({ childId, scores }) => [
      childId,
      fromJson(scores).flatMap(({ indicatorId, value }) =>
        value === null ? [] : { indicatorId, value }
      ),
    ])
  );
}

export const classSheetHandlers = {
  ...read('getClassSheet', {
    allow: openClassSheet,
    async run(ctx, input, { kindergartenId }) {
      const { children, term, earlier } = await classInTerm(ctx, input, kindergartenId);
      const rows: ClassSheetRow[] = [];
      for (const batch of inBatches(children)) {
        const childIds = batch.map(child => child.id);
        const started = term
          ? await selectAssessments(ctx.db)
              .where('assessments.childId', 'in', childIds)
              .where('frameworkId', '=', input.frameworkId)
              .where('termId', '=', term.id)
              .execute()
          : [];
        const assessments = new Map(started.map(row => [row.childId, presentAssessment(row)]));
        const lastScores = await lastScoresOf(ctx.db, childIds, input.frameworkId, earlier);
        for (const child of batch) {
          rows.push({
            child,
            assessment: assessments.get(child.id) ?? null,
            lastScores: lastScores.get(child.id) ?? [],
          });
        }
      }
      return { rows };
    },
  }),
};
