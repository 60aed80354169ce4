import { sql, type RawBuilder } from 'kysely';

import { classLabels, defaultFramework, hasEnded, lastDayOf, type Term } from '@sprout/core';

import { frameworkOfClass, standingOf, type Standing } from './owed';
import { frameworksInUse } from './versions';
import { within, type Reach } from '../access';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { todayAt, type Context } from '../kernel/context';
import { findTerm, termsOf } from '../terms/store';

export interface TermPlace {
  /** Undefined for a name that no term has yet. Such a term would start today. */
  term: Term | undefined;
  /** The terms before it, the nearest first. */
  earlier: Term[];
  ended: boolean;
  /** Null while it has no end. */
  lastDay: string | null;
}

export function placeAmong(terms: Term[], termId: string | undefined, today: string): TermPlace {
  const term = terms.find(each => each.id === termId);
  const earlier = term
    ? terms.slice(0, terms.indexOf(term))
    : terms.filter(each => each.startsOn <= today);
  return {
    term,
    earlier: earlier.reverse(),
    ended: !!term && hasEnded(terms, term, today),
    lastDay: term ? lastDayOf(terms, term) : null,
  };
}

/** Where a term, given by its id or a name, stands among its kindergarten's. */
export async function placeOfTerm(
  ctx: Context,
  kindergartenId: string,
  name: string
): Promise<TermPlace> {
  const terms = await termsOf(ctx.db, kindergartenId);
  const term =
    terms.find(({ id }) => id === name) ?? (await findTerm(ctx.db, kindergartenId, name));
  return placeAmong(terms, term?.id, todayAt(ctx, kindergartenId));
}

/** For each child who has moved, left or come since an ended term, where they were on its last day. */
async function movedSince(
  db: Db,
  { ended, lastDay }: TermPlace,
  children: RawBuilder<boolean>
): Promise<Map<string, string | null>> {
  if (!ended) return new Map();
  const moves = await db
    .selectFrom('children')
    .innerJoin('formerClasses', 'childId', 'children.id')
    .select(['childId', 'formerClasses.classId'])
    .where(children)
    .where('leftOn', '>', lastDay)
    .orderBy('leftOn', 'desc')
    .execute();
  // Of a child's moves the earliest comes last, and stays.
  return new Map(moves.map(({ childId, classId }) => [childId, classId]));
}

/** The class in which an assessment that is begun now counts. */
export async function classInTerm(
  ctx: Context,
  child: Tables['children'],
  termId: string
): Promise<string> {
  const place = await placeOfTerm(ctx, child.kindergartenId, termId);
  return (await movedSince(ctx.db, place, sql`id = ${child.id}`)).get(child.id) ?? child.classId;
}

export interface ClassRoll {
  classId: string;
  className: string;
  archived: boolean;
  frameworkId: string | undefined;
  /** The framework for its present age band. */
  forItsAge: string | undefined;
  /** The children whom this class counts in the term, the excused included. */
  members: Standing[];
}

/** Some classes in one term, and everybody with a tie to them, each in the order of a register. */
export interface Roll extends TermPlace {
  classes: ClassRoll[];
  standings: Standing[];
  classNames: Map<string, string>;
}

export const oneClass = (kindergartenId: string, classId: string): Reach => ({
  kindergartenId,
  everything: false,
  classIds: [classId],
  childIds: [],
});

export function groupBy<Row, Key>(rows: readonly Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/** The children who are in these classes now, and those who have gone but were there in the term. */
async function rowsOf(db: Db, reach: Reach, { term, ended, lastDay }: TermPlace) {
  const termId = term?.id ?? '';
  const inClasses = within(reach, 'classId');
  const has = (table: 'assessments' | 'excusals') =>
    sql`select "childId" from ${sql.table(table)} where "termId" = ${termId}`;
  const wasThere = sql`select "childId" from "formerClasses" where ${ended ? sql`"leftOn" > ${lastDay} and "classId" is not null` : sql`1 = 0`}`;
  const listed = sql`(archived = 0 or id in (${has('assessments')} union all ${has('excusals')}) or exists (${wasThere} and "childId" = children.id))`;
  const childIds = sql`(
    select id from children where ${inClasses} and ${listed}
    union ${has('assessments')} and ${inClasses}
    union ${has('excusals')} and ${inClasses}
    union ${wasThere} and ${inClasses}
  )`;
  const [ofChildren, ofAssessments] = reach.everything
    ? [sql<boolean>`"kindergartenId" = ${reach.kindergartenId} and ${listed}`, sql<boolean>`1 = 1`]
    : [sql<boolean>`id in ${childIds}`, sql<boolean>`"childId" in ${childIds}`];
  return Promise.all([
    db
      .selectFrom('children')
      .selectAll()
      .where(ofChildren)
      .orderBy('sortName')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('assessments')
      .select(['id', 'childId', 'classId', 'frameworkId', 'status', 'everSubmitted', 'fit'])
      .where('termId', '=', termId)
      .where(ofAssessments)
      .orderBy('seq')
      .execute(),
    db
      .selectFrom('excusals')
      .select(['childId', 'classId', 'reason'])
      .where('termId', '=', termId)
      .execute(),
  ]);
}

/** It checks no access. */
export async function rollOf(db: Db, reach: Reach, place: TermPlace): Promise<Roll> {
  const { kindergartenId } = reach;
  const termEnded = place.ended;
  const [[children, assessments, excusals], moved, frameworks, allClasses] = await Promise.all([
    rowsOf(db, reach, place),
    movedSince(db, place, sql`"kindergartenId" = ${kindergartenId}`),
    frameworksInUse(db, kindergartenId),
    db
      .selectFrom('classes')
      .select(['id', 'name', 'ageBand', 'archived'])
      .where('kindergartenId', '=', kindergartenId)
      .orderBy('sortName')
      .orderBy('id')
      .execute(),
  ]);
  const forAge = new Map(
    allClasses.map(({ id, ageBand }) => [id, defaultFramework(frameworks, ageBand)?.id])
  );
  const present = allClasses.filter(each => !each.archived);
  const open = new Set(present.map(each => each.id));
  const labelOf = classLabels(present);
  const classNames = new Map(
    allClasses.map(each => [each.id, each.archived ? each.name : labelOf(each)])
  );
  const begun = groupBy(
    // What began as an extra counts as soon as the principal makes it the class's framework.
    assessments.map(each =>
      !termEnded && each.fit === 'extra' && each.frameworkId === forAge.get(each.classId)
        ? { ...each, fit: 'standIn' as const }
        : each
    ),
    each => each.childId
  );
  const excused = new Map(excusals.map(each => [each.childId, each]));
  // Nothing says when a class was archived. One that has assessments in an ended term was open in it.
  if (termEnded) for (const { classId } of assessments) open.add(classId);
  const attendedBy = ({ id, classId, archived }: Tables['children']): string | null => {
    const attended = moved.has(id) ? moved.get(id) : !archived && classId;
    return attended && open.has(attended) ? attended : null;
  };
  const standings = children.map(child =>
    standingOf(child, begun.get(child.id) ?? [], {
      termEnded,
      attends: attendedBy(child),
      excusal: excused.get(child.id),
    })
  );

  const counted = groupBy(standings, each => each.classId);
  const inUse = frameworks.map(({ id }) => id);
  const classes = allClasses
    .filter(({ id }) => reach.everything || reach.classIds.includes(id))
    .map(({ id, name, archived }) => {
      const members = counted.get(id) ?? [];
      const forItsAge = forAge.get(id);
      const frameworkId = frameworkOfClass(members, { termEnded, forItsAge, inUse });
      return {
        classId: id,
        className: classNames.get(id) ?? name,
        archived: archived === 1,
        frameworkId,
        forItsAge,
        members,
      };
    });
  return { ...place, classes, standings, classNames };
}

export const classRollOf = async (
  ctx: Context,
  { id, kindergartenId }: { id: string; kindergartenId: string },
  term: string
): Promise<Roll> =>
  rollOf(ctx.db, oneClass(kindergartenId, id), await placeOfTerm(ctx, kindergartenId, term));
