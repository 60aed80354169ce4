import { randomUUID } from 'node:crypto';

import { sql, type DeleteQueryBuilder, type DeleteResult } from 'kysely';

import {
  actionDueOn,
  EMPTY_ENTRY,
  entriesOf,
  instructionOf,
  lowItems,
  type QualityTemplate,
} from '@sprout/core';

import { OPEN } from './closing';
import { COUNTED_COLUMNS, recount } from './counts';
import { settleOutcomes } from './outcomes';
import { mayOwn } from './owners';
import { holdPhotos, selectActionsOfRecord, type ActionRow } from './store';
import { flag, type Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { fromJson, toJson } from '../../db/tables/common';
import { nextSeq, todayAt, type WriteContext } from '../../kernel/context';
import { detachAll } from '../../uploads/attachments';
import { findNeighbour, type RecordPosition, type RecordRow } from '../records/store';

async function lowBefore(db: Db, position: RecordPosition): Promise<string[]> {
  const previous = await findNeighbour(db, 'before', position);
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

/** By item id, the place's last action item up to a record's day. Its owner is null if they have left. */
async function lastActions(db: Db, record: RecordRow, itemIds: string[]) {
  const { id, kindergartenId, classId, templateId, day } = record;
  const owns = mayOwn(sql.ref('a.assigneeId'), kindergartenId, classId);
  const lastIds = itemIds.map(
    itemId => sql<string>`(
      select id from "actionItems"
      where "classId" = ${classId} and "templateId" = ${templateId} and "itemId" = ${itemId}
        and "raisedOn" <= ${day} and "recordId" <> ${id}
      order by "raisedOn" desc, seq desc limit 1)`
  );
  const rows = await db
    .selectFrom('actionItems as a')
    .select(['itemId', 'itemText', 'text', 'outcome'])
    .select(sql<string | null>`case when ${owns} then "assigneeId" end`.as('assigneeId'))
    .where('id', 'in', lastIds)
    .execute();
  return new Map(rows.map(row => [row.itemId, row]));
}

/** When a correction changes a record's day, the findings move with it, and none is due before it. */
async function redate(db: Db, earlier: readonly ActionRow[], { day }: RecordRow): Promise<void> {
  const moving = earlier.filter(row => row.raisedOn !== day);
  if (moving.length === 0) return;
  const moved = await db
    .updateTable('actionItems')
    .set({ raisedOn: day, dueOn: sql`case when "dueOn" < ${day} then ${day} else "dueOn" end` })
    .where(
      'id',
      'in',
      moving.map(row => row.id)
    )
    .returning(COUNTED_COLUMNS)
    .execute();
  await recount(db, moving, moved);
}

/** Gives each low item one action item, and drops the open ones of an earlier submit that are low no more. */
export async function raiseActionItems(
  ctx: WriteContext,
  record: RecordRow,
  { dimensions }: QualityTemplate
): Promise<void> {
  const { db } = ctx;
  const { id: recordId, kindergartenId, classId, templateId, day } = record;
  const entries = entriesOf(fromJson(record.scores));
  const low = lowItems(dimensions, entries);
  const lowIds = low.map(item => item.id);
  const earlier = await selectActionsOfRecord(db, { id: recordId });
  await redate(db, earlier, record);
  const mended = earlier.filter(row => row.status === 'open' && !lowIds.includes(row.itemId!));
  if (mended.length > 0) {
    const ids = mended.map(row => row.id);
    await dropActionItems(ctx, db.deleteFrom('actionItems').where('id', 'in', ids));
  }
  if (low.length === 0) return;

  const kept = new Map(earlier.map(row => [row.itemId, row]));
  const repeats = new Set(await lowBefore(db, record));
  const last = await lastActions(db, record, lowIds);
  const today = todayAt(ctx, kindergartenId);
  const rows = low.map(({ id: itemId, text, maxScore, critical = false }): ActionRow => {
    const { mark, note, photoUrls } = entries.get(itemId) ?? EMPTY_ENTRY;
    // Until a fix is confirmed it is the same problem, with the same instruction and owner.
    const before = last.get(itemId);
    const same = repeats.has(itemId) || before?.outcome !== 'confirmed' ? before : undefined;
    return {
      ...OPEN,
      id: kept.get(itemId)?.id ?? randomUUID(),
      kindergartenId,
      classId,
      recordId,
      templateId,
      itemId,
      itemText: text,
      createdBy: null,
      text: (same && instructionOf(same)) ?? text,
      critical: flag(critical),
      value: Number(mark),
      maxScore,
      raterNote: note || null,
      raterPhotoUrls: toJson([...photoUrls]),
      raisedOn: day,
      dueOn: actionDueOn(critical, day, today),
      repeat: flag(repeats.has(itemId)),
      assigneeId: same?.assigneeId ?? null,
      note: null,
      photoUrls: kept.get(itemId)?.photoUrls ?? toJson([]),
      seq: nextSeq(ctx),
    };
  });
  await db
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
    db,
    [],
    rows.filter(row => !kept.has(row.itemId))
  );
  for (const row of rows) await holdPhotos(ctx, row.id, kept.get(row.itemId), row);
}

/** Marks those of a record's action items whose items were low in the record before it too. */
export async function markRepeats(db: Db, position: RecordPosition): Promise<void> {
  const low = await lowBefore(db, position);
  await db
    .updateTable('actionItems')
    .set({
      repeat: low.length > 0 ? sql`case when "itemId" in (${sql.join(low)}) then 1 else 0 end` : 0,
    })
    .where('recordId', '=', position.id)
    .execute();
}

/** A record that joins or leaves the submitted ones changes the next one's repeats, and may settle fixes. */
export async function followRecord(db: Db, position: RecordPosition): Promise<void> {
  const next = await findNeighbour(db, 'after', position);
  if (next) await markRepeats(db, next);
  await settleOutcomes(db, position);
}
