import { sql } from 'kysely';

import { nextDueDate, type Schedule, type SelfCheckAssignment } from '@sprout/core';

import type { Db } from '../../db/database';
import { lookUp } from '../../db/look-up';
import type { Tables } from '../../db/tables';
import { fromJson } from '../../db/tables/common';

export type AssignmentRow = Tables['assignments'];

/** Assignments as `a`, with what their checklist and their kindergarten add. */
export const selectAssignments = (db: Db) =>
  db
    .selectFrom('assignments as a')
    .innerJoin('forms as f', 'f.id', 'a.templateId')
    .selectAll('a')
    .select([
      'f.name as templateName',
      'f.archived',
      lookUp('kindergartens', 'closedDays', 'a.kindergartenId').as('closedDays'),
      sql<number>`case when exists (
        select 1 from "qualityRecords" r where r."assignmentId" = a.id and r.scores != '[]'
      ) then 1 else 0 end`.as('begun'),
    ]);

type JoinedRow = Awaited<ReturnType<ReturnType<typeof selectAssignments>['execute']>>[number];

const ownScheduleOf = (row: AssignmentRow): Schedule => ({
  firstDueOn: row.firstDueOn,
  repeat: row.repeat,
  weekdays: row.weekdays === null ? null : fromJson(row.weekdays),
  endsOn: row.endsOn,
  pauses: fromJson(row.pauses),
});

/** The kindergarten's closed days count among its pauses. */
export const scheduleOf = (row: JoinedRow): Schedule => ({
  ...ownScheduleOf(row),
  pauses: [...fromJson(row.pauses), ...fromJson(row.closedDays)],
});

export const presentAssignment = (row: JoinedRow, today: string): SelfCheckAssignment => ({
  id: row.id,
  kindergartenId: row.kindergartenId,
  templateId: row.templateId,
  templateName: row.templateName,
  classIds: fromJson(row.classIds),
  ...ownScheduleOf(row),
  nextDueOn: row.archived ? null : nextDueDate(scheduleOf(row), today),
  begun: row.begun === 1,
});
