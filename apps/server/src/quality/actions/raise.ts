import { randomUUID } from 'node:crypto';

import { sql, type DeleteQueryBuilder, type DeleteResult } from 'kysely';

import { ACTION_DAYS, EMPTY_ENTRY, plusDays, type Entries, type QualityItem } from '@sprout/core';

import { COUNTED_COLUMNS, recount } from './counts';
import { holdPhotos, selectActionsOfRecord, type ActionRow } from './store';
import { flag, type Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { fromJson, toJson } from '../../db/tables/common';
import { nextSeq, todayAt, type WriteContext } from '../../kernel/context';
import { detachAll } from '../../uploads/attachments';
import { findNeighbour, type Place, type RecordRow } from '../records/store';

async function lowBefore(db: Db, place: Place): Promise<string[]> {
  const previous = await findNeighbour(db, 'before', place);
  return previous?.outcome ? fromJson(previous.outcome).lowItemIds : [];
}

export async function dropActionItems(
  ctx: WriteContext,
  removal: DeleteQueryBuilder<Tables, 'actionItems', DeleteResult>
): Promise<void> {
  const dropped = await removal.returning(['id', ...COUNTED_COLUMNS]).execute();
  await recount(ctx.db, dropped, []);
  await detachAll(
    ctx,
    'actionItems',
    dropped.map(row => row.id)
  );
}

/** Gives each low item one action item, and drops the open ones of an earlier submit that are low no more. */
export async function raiseActionItems(
  ctx: WriteContext,
  record: RecordRow,
  low: readonly QualityItem[],
  entries: Entries
): Promise<void> {
  const { id: recordId, kindergartenId, classId, templateId } = record;
  const earlier = await selectActionsOfRecord(ctx.db, { id: recordId });
  const lowIds = new Set(low.map(item => item.id));
  const mended = earlier.filter(row => row.status === 'open' && !lowIds.has(row.itemId));
  if (mended.length > 0) {
    const ids = mended.map(row => row.id);
    await dropActionItems(ctx, ctx.db.deleteFrom('actionItems').where('id', 'in', ids));
  }
  if (low.length === 0) return;

  const kept = new Map(earlier.map(row => [row.itemId, row]));
  const repeats = new Set(await lowBefore(ctx.db, record));
  const dueOn = plusDays(todayAt(ctx, kindergartenId), ACTION_DAYS);
  const rows = low.map(({ id: itemId, text, maxScore }): ActionRow => {
    const { mark, note, photoUrls } = entries.get(itemId) ?? EMPTY_ENTRY;
    return {
      id: kept.get(itemId)?.id ?? randomUUID(),
      kindergartenId,
      classId,
      recordId,
      templateId,
      itemId,
      text,
      status: 'open',
      value: Number(mark),
      maxScore,
      raterNote: note || null,
      raterPhotoUrls: toJson([...photoUrls]),
      raisedOn: record.day,
      dueOn,
      repeat: flag(repeats.has(itemId)),
      assigneeId: null,
      note: null,
      photoUrls: kept.get(itemId)?.photoUrls ?? toJson([]),
      doneAt: null,
      seq: nextSeq(ctx),
    };
  });
  await ctx.db
    .insertInto('actionItems')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        value: ref('excluded.value'),
        raterNote: ref('excluded.raterNote'),
        raterPhotoUrls: ref('excluded.raterPhotoUrls'),
        repeat: ref('excluded.repeat'),
      }))
    )
    .execute();
  await recount(
    ctx.db,
    [],
    rows.filter(row => !kept.has(row.itemId))
  );
  for (const row of rows) await holdPhotos(ctx, row.id, kept.get(row.itemId), row);
}

/** A record that is submitted late or reopened changes what came before the next one, and so its repeats. */
export async function markNextRepeats(db: Db, place: Place): Promise<void> {
  const next = await findNeighbour(db, 'after', place);
  if (!next) return;
  const low = await lowBefore(db, next);
  await db
    .updateTable('actionItems')
    .set({
      repeat: low.length > 0 ? sql`case when "itemId" in (${sql.join(low)}) then 1 else 0 end` : 0,
    })
    .where('recordId', '=', next.id)
    .execute();
}
