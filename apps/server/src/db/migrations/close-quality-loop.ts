import { sql } from 'kysely';

import { carryOverActions, carryOverRecords } from './close-quality-rows';
import { createTable, idOf, integer, optional, partOf, text } from './define';
import type { Db } from '../database';

const kindergartenId = idOf('kindergartens');

async function createAreas(db: Db): Promise<void> {
  await createTable(
    db,
    'areas',
    { id: text, kindergartenId, name: text, sortName: text, archived: integer, createdBy: text },
    { indexes: [['kindergartenId', 'sortName', 'id']] }
  );
  await createTable(
    db,
    'areaMembers',
    { membershipId: partOf('memberships'), areaId: partOf('areas') },
    { primary: ['membershipId', 'areaId'], indexes: [['areaId']] }
  );
  await sql`
    create view places as
    select id, "kindergartenId", name, "sortName", archived, 0 as "isArea" from classes
    union all
    select id, "kindergartenId", name, "sortName", archived, 1 from areas`.execute(db);
}

async function createRecords(db: Db): Promise<void> {
  await createTable(
    db,
    'excusedChecks',
    { assignmentId: idOf('assignments'), dueOn: text, classId: text, kindergartenId },
    { primary: ['assignmentId', 'dueOn', 'classId'], indexes: [['kindergartenId', 'dueOn']] }
  );
  await createTable(
    db,
    'qualityRecords',
    {
      id: text,
      kindergartenId,
      classId: text,
      templateId: idOf('forms'),
      templateVersion: optional(integer),
      kind: text,
      status: text,
      assignmentId: optional(idOf('assignments')),
      dueOn: optional(text),
      completedOn: optional(text),
      chosenDay: optional(text),
      submittedAt: optional(text),
      day: text,
      seq: integer,
      createdBy: optional(text),
      createdAt: text,
      raterId: optional(text),
      outcome: optional(text),
      scores: text,
      strengths: optional(text),
      nextStep: optional(text),
      authorship: text,
      acknowledgements: optional(text),
      reopenings: integer,
      beforeCorrection: optional(text),
    },
    {
      unique: [['assignmentId', 'dueOn', 'classId']],
      indexes: [
        ['kindergartenId', 'day', 'seq', 'id'],
        ['kindergartenId', 'status', 'day', 'seq', 'id'],
        ['kindergartenId', 'status', 'dueOn', 'seq'],
        ['classId', 'day', 'seq', 'id'],
        ['classId', 'status', 'day', 'seq', 'id'],
        ['classId', 'templateId', 'day', 'seq', 'id'],
        ['classId', 'templateId', 'status', 'day', 'seq', 'id'],
        ['templateId', 'day', 'seq', 'id'],
      ],
    }
  );
}

const createActions = (db: Db): Promise<void> =>
  createTable(
    db,
    'actionItems',
    {
      id: text,
      kindergartenId,
      classId: text,
      recordId: optional(partOf('qualityRecords')),
      templateId: optional(text),
      itemId: optional(text),
      itemText: optional(text),
      createdBy: optional(text),
      text,
      status: text,
      critical: integer,
      value: optional(integer),
      maxScore: optional(integer),
      raterNote: optional(text),
      raterPhotoUrls: text,
      raisedOn: text,
      dueOn: text,
      repeat: integer,
      assigneeId: optional(text),
      note: optional(text),
      photoUrls: text,
      doneAt: optional(text),
      doneBy: optional(text),
      doneOn: optional(text),
      doneSeq: optional(integer),
      outcome: optional(text),
      settledBy: optional(text),
      settledOn: optional(text),
      seq: integer,
    },
    {
      unique: [['recordId', 'itemId']],
      indexes: [
        ['kindergartenId', 'seq'],
        ['kindergartenId', 'status', 'dueOn', 'seq'],
        ['kindergartenId', 'critical', 'status', 'dueOn', 'seq'],
        ['classId', 'seq'],
        ['classId', 'status', 'dueOn', 'seq'],
        ['classId', 'templateId', 'itemId', 'raisedOn', 'seq'],
        ['classId', 'templateId', 'settledOn'],
      ],
    }
  );

/** Each before the one that it refers to. */
const REBUILT = ['actionItems', 'qualityRecords', 'excusedChecks'];

/**
 * A `classId` may now be an area's, and an action item may have no record. SQLite cannot drop a
 * constraint, so the tables are set aside, made again and refilled.
 */
export async function closeQualityLoop(db: Db): Promise<void> {
  const aside = (table: string) => sql.table(`${table}Before`);
  await createAreas(db);
  for (const table of REBUILT) {
    await sql`create table ${aside(table)} as select * from ${sql.table(table)}`.execute(db);
    await db.schema.dropTable(table).execute();
  }
  await createRecords(db);
  await createActions(db);
  await sql`
    insert into "excusedChecks"
    select "assignmentId", "dueOn", "classId", "kindergartenId" from "excusedChecksBefore"
  `.execute(db);
  await carryOverRecords(db);
  await carryOverActions(db);
  for (const table of REBUILT) await sql`drop table ${aside(table)}`.execute(db);
}
