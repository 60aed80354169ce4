import { setImmediate } from 'node:timers/promises';

import type { ParsedInputOf } from '@sprout/core';

import type { ExportedRecord } from './records-sheet';
import type { Db } from '../../db/database';
import { fetchPage } from '../../db/paging';
import { fromJson, toJson, type Json } from '../../db/tables/common';
import { read } from '../../kernel/handler';
import { allowDashboard, readDashboard } from '../dashboard/read-dashboard';
import { boundsOf } from '../list-scope';
import { IN_TIME, selectRecords, type NamedRecordRow } from '../records/store';
import { itemsOf, readVersions, versionKey, type TemplateVersion } from '../templates';
import { qualityExportJob } from './jobs';

/** Small enough that other requests wait about a millisecond for a page. */
const RECORDS_PER_PAGE = 25;

function pack(row: NamedRecordRow, { version, dimensions }: TemplateVersion): ExportedRecord {
  const scores = new Map(fromJson(row.scores).map(score => [score.itemId, score]));
  const outcome = row.outcome === null ? undefined : fromJson(row.outcome);
  return {
    templateId: row.templateId,
    version,
    className: row.className,
    raterName: row.raterName,
    completedOn: row.day,
    dueOn: row.dueOn,
    percent: outcome?.percent ?? null,
    percents: outcome?.dimensionScores.map(score => score.percent) ?? [],
    marks: itemsOf(dimensions).map(({ id }) => scores.get(id)?.value ?? null),
    notes: [...scores.values()].flatMap(({ itemId, note }) => (note ? [[itemId, note]] : [])),
  };
}

/** Reads a page at a time and packs each as text, which is quick to hand to another thread. */
async function readRecords(
  db: Db,
  { kindergartenId, templateId, ...period }: ParsedInputOf<'exportQualityDashboard'>
): Promise<{ pages: Json<ExportedRecord[]>[]; versions: TemplateVersion[] }> {
  const query = selectRecords(db)
    .where(eb =>
      eb.and(templateId ? { 'r.templateId': templateId } : { 'r.kindergartenId': kindergartenId })
    )
    .where('r.status', '=', 'submitted');
  const [from, to] = boundsOf(period);
  const keyOf = (row: NamedRecordRow): string => versionKey(row.templateId, row.templateVersion!);
  const versions = new Map<string, TemplateVersion>();
  const pages: Json<ExportedRecord[]>[] = [];
  let cursor: string | undefined;
  do {
    // With both the period's start and a cursor, the database might seek to the first and scan from there.
    const rest = (cursor ? query : query.where('r.day', '>=', from)).where('r.day', '<=', to);
    const { items, nextCursor } = await fetchPage(
      rest,
      { limit: RECORDS_PER_PAGE, cursor },
      IN_TIME
    );
    const unseen = items
      .filter(row => !versions.has(keyOf(row)))
      .map(row => ({ templateId: row.templateId, version: row.templateVersion! }));
    for (const each of await readVersions(db, unseen))
      versions.set(versionKey(each.templateId, each.version), each);
    pages.push(toJson(items.map(row => pack(row, versions.get(keyOf(row))!))));
    cursor = nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
  return { pages, versions: [...versions.values()] };
}

export const exportHandlers = read('exportQualityDashboard', {
  allow: allowDashboard,
  async run(ctx, input) {
    const { from, to, format } = input;
    const records = await readRecords(ctx.db, input);
    return ctx.services.jobs.run(qualityExportJob, {
      ...records,
      dashboard: await readDashboard(ctx, input),
      title: ['Quality', from && `from ${from}`, to && `to ${to}`].filter(Boolean).join(' '),
      format,
    });
  },
});
