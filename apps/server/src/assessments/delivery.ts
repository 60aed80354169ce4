import { sql } from 'kysely';

import { isHeld, type ClassDelivery, type ClassReport } from '@sprout/core';

import { isStaffOf, openClassRound } from './class-view';
import { openTerm } from './progress';
import { classRollOf, groupBy, placeOfTerm, rollOf, type Roll } from './roll';
import type { Db } from '../db/database';
import { lookUp } from '../db/look-up';
import { read } from '../kernel/handler';
import { presentChild } from '../roster/child-store';

// How far each report has come: held, read by the principal, released, and opened by the family.

type Delivered = ClassReport & { classId: string };

const guardians = sql`from guardianships g where g."childId" = reports."childId"`;

/** The reports that were made in the roll's classes, in the order of a register. */
export async function deliveriesOf(
  db: Db,
  { term, classes, standings }: Roll
): Promise<Delivered[]> {
  if (!term || classes.length === 0) return [];
  const classIds = classes.map(each => each.classId);
  const rows = await db
    .selectFrom('assessments')
    .innerJoin('reports', 'reports.assessmentId', 'assessments.id')
    .select(['reports.id', 'assessmentId', 'classId', 'releasedAt', 'reviewedAt', 'readsKnown'])
    .select([
      lookUp('forms', 'name', 'assessments.frameworkId').as('frameworkName'),
      sql<number>`length(trim(replace(comment, ${'\n'}, '')))`.as('commentLength'),
      sql<number>`(select count(*) ${guardians})`.as('guardians'),
      sql<number>`(select count(*) ${guardians} and exists (
        select 1 from "reportReads" r where r."reportId" = reports.id and r."userId" = g."userId"
      ))`.as('readers'),
    ])
    .where('termId', '=', term.id)
    .where('classId', 'in', classIds)
    .execute();
  const byAssessment = new Map(rows.map(row => [row.assessmentId, row]));

  const stateOf = (row: (typeof rows)[number]): ClassReport['state'] => {
    if (row.releasedAt === null) return row.reviewedAt === null ? 'held' : 'reviewed';
    if (row.guardians === 0) return 'noFamily';
    if (row.readers > 0) return 'opened';
    return row.readsKnown ? 'unopened' : 'unknown';
  };
  return standings.flatMap(({ child, assessments, owed }) =>
    assessments.flatMap(({ id }) => {
      const row = byAssessment.get(id);
      if (!row) return [];
      return {
        id: row.id,
        classId: row.classId,
        child: presentChild(child),
        hasComment: row.commentLength > 0,
        state: stateOf(row),
        extra: id === owed?.id ? null : row.frameworkName,
      };
    })
  );
}

function countDeliveries(reports: Delivered[]): Omit<ClassDelivery, 'classId' | 'className'> {
  const held = reports.filter(isHeld);
  const families = [
    ...groupBy(
      reports.filter(each => !isHeld(each)),
      each => each.child.id
    ).values(),
  ];
  return {
    held: held.length,
    reviewed: held.filter(each => each.state === 'reviewed').length,
    noComment: held.filter(each => !each.hasComment).length,
    families: families.length,
    opened: families.filter(own => own.every(each => each.state === 'opened')).length,
    partlyKnown: reports.some(each => each.state === 'unknown'),
  };
}

export const deliveryHandlers = {
  ...read('getClassReports', {
    allow: openClassRound,
    async run(ctx, { term }, schoolClass) {
      const all = await deliveriesOf(ctx.db, await classRollOf(ctx, schoolClass, term));
      const seen = all.filter(({ child }) => isStaffOf(ctx.caller, child));
      return { reports: seen.map(({ classId: _classId, ...report }) => report) };
    },
  }),

  ...read('getTermDelivery', {
    allow: openTerm,
    async run(ctx, { kindergartenId, term }, reach) {
      const roll = await rollOf(ctx.db, reach, await placeOfTerm(ctx, kindergartenId, term));
      const byClass = groupBy(await deliveriesOf(ctx.db, roll), each => each.classId);
      return {
        classes: roll.classes.flatMap(({ classId, className }) => {
          const reports = byClass.get(classId);
          return reports ? { classId, className, ...countDeliveries(reports) } : [];
        }),
      };
    },
  }),
};
