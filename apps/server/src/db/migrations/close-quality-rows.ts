import { sql } from 'kysely';

import { dateIn, type Dimension, type QualityItem, type QualityScore } from '@sprout/core';

import { inBatches } from '../batches';
import type { Db } from '../database';

// The rows of `closeQualityLoop`, from the tables that it has set aside.

type Row = Record<string, string | number | null>;

interface OldRecord {
  id: string;
  kindergartenId: string;
  classId: string;
  templateId: string;
  templateVersion: number | null;
  status: string;
  assignmentId: string | null;
  completedOn: string | null;
  day: string;
  seq: number;
  scorerIds: string;
  scores: string;
}

interface OldAction {
  id: string;
  kindergartenId: string;
  classId: string;
  recordId: string;
  templateId: string;
  itemId: string;
  doneAt: string | null;
}

const PAGE = 500;

/** Copies a table that was set aside a page at a time, changing each row on its way. */
async function refill<Old extends { id: string }>(
  db: Db,
  table: string,
  change: (row: Old) => Promise<object>
): Promise<void> {
  const aside = `${table}Before`;
  await db.schema.createIndex(`${aside}_id`).on(aside).column('id').execute();
  for (let after = ''; ;) {
    const { rows } = await sql<Old>`
      select * from ${sql.table(aside)} where id > ${after} order by id limit ${PAGE}`.execute(db);
    if (rows.length === 0) return;
    const changed: Row[] = [];
    for (const row of rows) changed.push((await change(row)) as Row);
    for (const batch of inBatches(changed))
      await db
        .withTables<Record<string, Row>>()
        .insertInto(table)
        .values(batch as never)
        .execute();
    after = rows.at(-1)!.id;
  }
}

async function itemsOfRecord(db: Db, id: string): Promise<QualityItem[]> {
  const { rows } = await sql<{ content: string }>`
    select content from "qualityRecordsBefore" r
    join "formVersions" v on v."formId" = r."templateId" and v.version = r."templateVersion"
    where r.id = ${id}`.execute(db);
  const { dimensions } = JSON.parse(rows[0]!.content) as { dimensions: Dimension[] };
  return dimensions.flatMap(dimension => dimension.items);
}

/** Who entered which part was not kept, so each of a record's scorers is credited with all of them. */
function authorshipOf(scorerIds: string, scores: readonly QualityScore[]): string {
  const keys = scores.flatMap(({ itemId, value, notApplicable, note, photoUrls = [] }) => [
    ...(value !== null || notApplicable ? [`mark ${itemId}`] : []),
    ...(note ? [`note ${itemId}`] : []),
    ...photoUrls.map(url => `photo ${itemId} ${url}`),
  ]);
  const authors = keys.length > 0 ? (JSON.parse(scorerIds) as string[]) : [];
  return JSON.stringify(Object.fromEntries(authors.map(userId => [userId, keys])));
}

const isReopened = ({ status, completedOn }: OldRecord): boolean =>
  status === 'draft' && completedOn !== null;

/**
 * What a reopened record held when it was submitted. Its marks are in the ledger row that took it
 * out of the figures, unless another record of that class, checklist and day was reopened too.
 */
async function beforeCorrectionOf(db: Db, record: OldRecord): Promise<string | null> {
  const { id, kindergartenId, classId, templateId, templateVersion, completedOn } = record;
  if (!isReopened(record)) return null;
  const { rows } = await sql<{ marks: string }>`
    select marks from "qualityLedger"
    where "kindergartenId" = ${kindergartenId} and "classId" = ${classId} and weight = -1
      and "templateId" = ${templateId} and "templateVersion" = ${templateVersion}
      and "completedOn" = ${completedOn}
      and not exists (
        select 1 from audits a join "qualityRecordsBefore" r on r.id = a."subjectId"
        where a.action = 'qualityRecord.reopen' and r.id <> ${id} and r."classId" = ${classId}
          and r."templateId" = ${templateId} and r."completedOn" = ${completedOn})
    order by revision desc limit 1`.execute(db);
  if (!rows[0]) return null;
  const marks = JSON.parse(rows[0].marks) as (number | null)[];
  const present = JSON.parse(record.scores) as QualityScore[];
  const scores = (await itemsOfRecord(db, id)).map(({ id: itemId }, at): QualityScore => {
    const { note, photoUrls } = present.find(score => score.itemId === itemId) ?? {};
    const value = marks[at] ?? null;
    return { itemId, value, ...(value === null && { notApplicable: true }), note, photoUrls };
  });
  return JSON.stringify({
    scores: JSON.stringify(scores),
    strengths: null,
    nextStep: null,
    authorship: authorshipOf(record.scorerIds, scores),
    submittedAt: new Date(record.seq / 1000).toISOString(),
  });
}

export const carryOverRecords = (db: Db): Promise<void> =>
  refill<OldRecord>(db, 'qualityRecords', async record => {
    const { scorerIds, ...kept } = record;
    const scores = JSON.parse(record.scores) as QualityScore[];
    const unstarted = kept.assignmentId !== null && kept.completedOn === null && !scores.length;
    return {
      ...kept,
      ...(unstarted && { raterId: null, templateVersion: null }),
      authorship: authorshipOf(scorerIds, scores),
      reopenings: Number(isReopened(record)),
      beforeCorrection: await beforeCorrectionOf(db, record),
    };
  });

/** When a done item was closed, and what the first record to score it since has shown. */
async function closingOf(db: Db, action: OldAction, timeZone: string): Promise<Row> {
  const { classId, templateId, recordId, itemId, doneAt } = action;
  if (doneAt === null) return {};
  const [doneOn, doneSeq] = [dateIn(timeZone, Date.parse(doneAt)), Date.parse(doneAt) * 1000 + 999];
  for (let after = { day: doneOn, seq: doneSeq }; ;) {
    const { rows } = await sql<OldRecord & { outcome: string }>`
      select id, day, seq, scores, outcome from "qualityRecords"
      where "classId" = ${classId} and "templateId" = ${templateId} and status = 'submitted'
        and (day, seq) > (${after.day}, ${after.seq}) and id <> ${recordId}
      order by day, seq limit 1`.execute(db);
    const [next] = rows;
    if (!next) return { doneOn, doneSeq };
    const scores = JSON.parse(next.scores) as QualityScore[];
    if (scores.some(score => score.itemId === itemId && score.value !== null)) {
      const { lowItemIds } = JSON.parse(next.outcome) as { lowItemIds: string[] };
      const outcome = lowItemIds.includes(itemId) ? 'returned' : 'confirmed';
      return { doneOn, doneSeq, outcome, settledBy: next.id, settledOn: next.day };
    }
    after = next;
  }
}

export async function carryOverActions(db: Db): Promise<void> {
  const zones = await db.selectFrom('kindergartens').select(['id', 'timeZone']).execute();
  const zoneOf = new Map(zones.map(({ id, timeZone }) => [id, timeZone]));
  await refill<OldAction>(db, 'actionItems', async action => {
    const items = await itemsOfRecord(db, action.recordId);
    return {
      ...action,
      itemText: items.find(item => item.id === action.itemId)!.text,
      critical: 0,
      ...(await closingOf(db, action, zoneOf.get(action.kindergartenId)!)),
    };
  });
}
