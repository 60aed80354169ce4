import { setImmediate } from 'node:timers/promises';

import type { ParsedInputOf, QualityScore } from '@sprout/core';

import type { ExportedRecord, ExportedVersion } from './records-sheet';
import type { Db } from '../../db/database';
import { fromJson, toJson, type Json } from '../../db/tables/common';
import type { Parts } from '../dashboard/history';
import { versionReader } from '../dashboard/rows';
import { boundsOf } from '../list-scope';
import { listPlaces } from '../places';
import { scorerIdsOf } from '../records/store';

/** Small enough that other requests wait only a few milliseconds for a page. */
const RECORDS_PER_PAGE = 150;

export interface ExportedRecords {
  /** Each is packed as text, which is small to hold and quick to hand to another thread. */
  pages: Json<ExportedRecord[]>[];
  versions: ExportedVersion[];
}

const exported = (parts: Parts, templateId: string): ExportedVersion => ({
  ...parts,
  templateId,
  positions: new Map(parts.items.map(({ id }, at) => [id, at])),
  noted: new Set(),
});

/** Also tells the version which of its items have a note. */
function marksAndNotes(
  scores: readonly QualityScore[],
  { items, positions, noted }: ExportedVersion
): Pick<ExportedRecord, 'marks' | 'notes'> {
  const marks = items.map((): number | null => null);
  const notes: ExportedRecord['notes'] = [];
  for (const { itemId, value, note } of scores) {
    const at = positions.get(itemId);
    if (at === undefined) continue;
    marks[at] = value;
    if (!note) continue;
    notes.push([at, note]);
    noted.add(itemId);
  }
  return { marks, notes };
}

/** Reads the period's submitted records in the order of time, and says after each page how many it has. */
export async function readRecords(
  db: Db,
  { kindergartenId, templateId, ...period }: ParsedInputOf<'exportQualityDashboard'>,
  onRead: (records: number) => void
): Promise<ExportedRecords> {
  const [from, to] = boundsOf(period);
  const query = db
    .selectFrom('qualityRecords')
    .select(['id', 'templateId', 'templateVersion', 'classId', 'day', 'seq', 'dueOn'])
    .select(['raterId', 'authorship', 'outcome', 'scores'])
    .where(eb => eb.and(templateId ? { templateId } : { kindergartenId }))
    .where('status', '=', 'submitted')
    .where('day', '<=', to)
    .orderBy('day')
    .orderBy('seq')
    .orderBy('id')
    .limit(RECORDS_PER_PAGE);
  const members = await db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(['u.id', 'u.displayName as name'])
    .where('m.kindergartenId', '=', kindergartenId)
    .execute();
  const named = [...members, ...(await listPlaces(db, kindergartenId))];
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const partsOf = versionReader(db);
  const versions = new Map<Parts, ExportedVersion>();

  const pages: ExportedRecords['pages'] = [];
  let after = { day: from, seq: 0, id: '' };
  for (let read = 0; ;) {
    const { day, seq, id } = after;
    const rows = await query
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('day', 'seq', 'id'), '>', tuple(day, seq, id))
      )
      .execute();
    if (rows.length === 0) return { pages, versions: [...versions.values()] };
    const page: ExportedRecord[] = [];
    for (const row of rows) {
      const parts = await partsOf(row.templateId, row.templateVersion!);
      if (!versions.has(parts)) versions.set(parts, exported(parts, row.templateId));
      const outcome = fromJson(row.outcome!);
      page.push({
        templateId: row.templateId,
        version: parts.version,
        className: names.get(row.classId) ?? '',
        scoredBy: scorerIdsOf(row)
          .map(userId => names.get(userId))
          .join(', '),
        completedOn: row.day,
        dueOn: row.dueOn,
        percent: outcome.percent,
        percents: outcome.dimensionScores.map(score => score.percent),
        ...marksAndNotes(fromJson(row.scores), versions.get(parts)!),
      });
    }
    pages.push(toJson(page));
    after = rows.at(-1)!;
    onRead((read += rows.length));
    await setImmediate();
  }
}
