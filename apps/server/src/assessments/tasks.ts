import { childLabels, currentTerm, plusDays, type HomeSummary, type Term } from '@sprout/core';

import { isStaffOf } from './class-view';
import { countStages, type Standing } from './owed';
import { newReports } from './release';
import { placeAmong, rollOf } from './roll';
import { can, findReach, within, type Reach } from '../access';
import type { Db } from '../db/database';
import { todayAt, type Context } from '../kernel/context';

/** How many days before a term's due day Home starts to list its assessments. */
const NOTICE_DAYS = 28;
const MOST_RETURNED = 50;

type Tasks = Pick<HomeSummary, 'assessments' | 'assessmentTotals'>;

const draftsWithin = (db: Db, reach: Reach) =>
  db
    .selectFrom('children')
    .innerJoin('assessments', 'childId', 'children.id')
    .where('children.kindergartenId', '=', reach.kindergartenId)
    .where(within(reach, 'children.classId'))
    .where('submittedAt', 'is', null);

async function returnedDrafts(db: Db, reach: Reach): Promise<HomeSummary['returned']> {
  const rows = await draftsWithin(db, reach)
    .innerJoin('terms', 'terms.id', 'termId')
    .select(['assessments.id as assessmentId', 'children.id', 'children.name', 'birthDate'])
    .select(['frameworkId', 'terms.name as term', 'termId', 'returnNote'])
    .where('everSubmitted', '=', 1)
    .orderBy('assessments.seq', 'desc')
    .limit(MOST_RETURNED)
    .execute();
  const labelOf = childLabels(rows);
  return rows.map(row => {
    const { assessmentId, id: childId, frameworkId, term, termId, returnNote } = row;
    return {
      assessmentId,
      childId,
      childName: labelOf(row),
      frameworkId,
      term,
      termId,
      returnNote,
    };
  });
}

const heldReports = (db: Db, kindergartenId: string): Promise<HomeSummary['heldReports']> =>
  db
    .selectFrom('reports')
    .innerJoin('assessments', 'assessments.id', 'assessmentId')
    .innerJoin('terms', 'terms.id', 'termId')
    .select(['terms.name as term', 'terms.id as termId'])
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('releasedAt', 'is', null)
    .where('kindergartenId', '=', kindergartenId)
    .groupBy(['terms.id', 'terms.name', 'terms.startsOn'])
    .orderBy('terms.startsOn', 'desc')
    .execute();

/** A class is listed while the caller can do something for it: start or finish one, or after the term only finish. */
async function tasksIn(ctx: Context, reach: Reach, terms: Term[], term: Term): Promise<Tasks> {
  const today = todayAt(ctx, reach.kindergartenId);
  const { classes, standings, ended } = await rollOf(
    ctx.db,
    reach,
    placeAmong(terms, term.id, today)
  );
  const isOpen = ({ stage, child }: Standing): boolean =>
    (stage === 'draft' || (stage === 'notStarted' && !ended)) &&
    !child.archived &&
    isStaffOf(ctx.caller, child);
  const inTerm = { term: term.name, termId: term.id };

  // After moving up, a draft counts in the old class, but only the new one's staff can finish it.
  const inherited = standings.filter(
    each => isOpen(each) && !classes.some(({ classId }) => classId === each.classId)
  );

  const assessments = classes.flatMap(({ classId, className, archived, frameworkId, members }) => {
    if (archived) return [];
    const drafts = inherited.filter(({ child }) => child.classId === classId);
    const [listed, openOn] = members.some(isOpen)
      ? [members, frameworkId]
      : [drafts, drafts[0]?.owed?.frameworkId];
    return openOn
      ? { classId, className, ...inTerm, frameworkId: openOn, ...countStages(listed) }
      : [];
  });
  const totals = countStages(classes.flatMap(each => each.members));
  return {
    assessments,
    assessmentTotals:
      assessments.length > 0 ? [{ ...inTerm, dueOn: term.assessmentsDueOn, ...totals }] : [],
  };
}

/** The current term once its due day nears, and the one before it while that has drafts. */
async function termsDue(ctx: Context, reach: Reach, terms: Term[]): Promise<Term[]> {
  const today = todayAt(ctx, reach.kindergartenId);
  const current = currentTerm(terms, today);
  if (!current) return [];
  const previous = terms[terms.indexOf(current) - 1];
  const unfinished =
    previous &&
    (await draftsWithin(ctx.db, reach)
      .select('assessments.id')
      .where('termId', '=', previous.id)
      .limit(1)
      .executeTakeFirst());
  return (unfinished ? [current, previous] : [current]).filter(
    ({ assessmentsDueOn }) => !assessmentsDueOn || assessmentsDueOn <= plusDays(today, NOTICE_DAYS)
  );
}

/** What Home shows of assessments and reports, for whichever role the caller has. */
export async function assessmentNews(
  ctx: Context,
  kindergartenId: string,
  terms: Term[]
): Promise<Tasks & Pick<HomeSummary, 'returned' | 'heldReports' | 'newReports'>> {
  const { db, caller } = ctx;
  const reach = findReach(caller, 'assessment.write', kindergartenId);
  const due = reach ? await termsDue(ctx, reach, terms) : [];
  const tasks = reach ? await Promise.all(due.map(term => tasksIn(ctx, reach, terms, term))) : [];
  const releases = can(caller, 'report.release', { kindergartenId });
  return {
    assessments: tasks.flatMap(each => each.assessments),
    assessmentTotals: tasks.flatMap(each => each.assessmentTotals),
    returned: reach ? await returnedDrafts(db, reach) : [],
    heldReports: releases ? await heldReports(db, kindergartenId) : [],
    newReports: await newReports(ctx, kindergartenId),
  };
}
