import { isOverdue, notFound, type ActionItem } from '@sprout/core';

import type { Db } from '../../db/database';
import { lookUp } from '../../db/look-up';
import type { Tables } from '../../db/tables';
import { fromJson } from '../../db/tables/common';
import { todayAt, type Context, type WriteContext } from '../../kernel/context';
import { replaceAttachments } from '../../uploads/attachments';

export type ActionRow = Tables['actionItems'];

/** Action items as `a`, with the names that go with them. */
export const selectActions = (db: Db) =>
  db
    .selectFrom('actionItems as a')
    .selectAll('a')
    .select([
      lookUp('places', 'name', 'a.classId').as('className'),
      lookUp('forms', 'name', 'a.templateId').$castTo<string | null>().as('templateName'),
      lookUp('users', 'displayName', 'a.assigneeId').$castTo<string | null>().as('assigneeName'),
      lookUp('users', 'displayName', 'a.doneBy').$castTo<string | null>().as('doneByName'),
    ]);

export type NamedActionRow = ActionRow &
  Pick<ActionItem, 'className' | 'templateName' | 'assigneeName' | 'doneByName'>;

export const presentAction = (row: NamedActionRow, today: string): ActionItem => ({
  id: row.id,
  recordId: row.recordId,
  templateId: row.templateId,
  templateName: row.templateName,
  itemId: row.itemId,
  itemText: row.itemText,
  classId: row.classId,
  className: row.className,
  text: row.text,
  status: row.status,
  critical: row.critical === 1,
  value: row.value,
  maxScore: row.maxScore,
  raterNote: row.raterNote,
  raterPhotoUrls: fromJson(row.raterPhotoUrls),
  raisedOn: row.raisedOn,
  dueOn: row.dueOn,
  late: row.status === 'open' && isOverdue(row.dueOn, today),
  repeat: row.repeat === 1,
  assigneeId: row.assigneeId,
  assigneeName: row.assigneeName,
  note: row.note,
  photoUrls: fromJson(row.photoUrls),
  doneAt: row.doneAt,
  doneOn: row.doneOn,
  doneByName: row.doneByName,
  outcome: row.outcome,
  settledBy: row.settledBy,
  settledOn: row.settledOn,
});

export const presentActions = (ctx: Context, rows: readonly NamedActionRow[]): ActionItem[] =>
  rows.map(row => presentAction(row, todayAt(ctx, row.kindergartenId)));

export async function readAction(ctx: Context, { id }: { id: string }): Promise<ActionItem> {
  const row = await selectActions(ctx.db).where('a.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('action item');
  return presentAction(row, todayAt(ctx, row.kindergartenId));
}

export const selectActionsOfRecord = (db: Db, { id }: { id: string }) =>
  selectActions(db).where('a.recordId', '=', id).orderBy('a.seq').execute();

/** In the order in which they were raised. */
export const actionItemsOf = async (ctx: Context, { id }: { id: string }): Promise<ActionItem[]> =>
  presentActions(ctx, await selectActionsOfRecord(ctx.db, { id }));

type Photos = Pick<ActionRow, 'photoUrls' | 'raterPhotoUrls'>;

const photosOf = (row?: Photos): string[] =>
  row ? [...fromJson(row.raterPhotoUrls), ...fromJson(row.photoUrls)] : [];

/** An item holds the rater's photos too, so that its class can see them while the record is a draft again. */
export const holdPhotos = (
  ctx: WriteContext,
  id: string,
  before: Photos | undefined,
  after: Photos
): Promise<void> =>
  replaceAttachments(
    ctx,
    { kind: 'actionItems', id },
    photosOf(before),
    photosOf(after),
    'photoUrls'
  );
