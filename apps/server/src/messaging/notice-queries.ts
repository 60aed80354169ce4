import { sql } from 'kysely';

import type { Notice, Page } from '@sprout/core';

import { can, findReach, takesPart, within, type Caller } from '../access';
import type { Db } from '../db/database';
import { memberTakesPart } from '../db/member-classes';
import { fetchPage, mapPage, newestFirst, type PageRequest } from '../db/paging';
import type { Tables } from '../db/tables';
import type { Context } from '../kernel/context';

type NoticeRow = Tables['notices'] & { authorName: string; className: string | null };

const selectNotices = (db: Db) =>
  db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.createdBy')
    .leftJoin('classes', 'classes.id', 'notices.classId')
    .selectAll('notices')
    .select(['users.displayName as authorName', 'classes.name as className']);

/** The active parents of a class, or those who take part in the whole kindergarten. */
export function selectRecipients(db: Db, kindergartenId: string, classId: string | null) {
  const parents = db
    .selectFrom('memberships')
    .where(eb => eb.and({ kindergartenId, role: 'parent', status: 'active' }));
  return classId === null
    ? parents.where(memberTakesPart('memberships'))
    : parents.where(
        'memberships.id',
        'in',
        db.selectFrom('memberClasses').select('membershipId').where('classId', '=', classId)
      );
}

export const seesReaders = (caller: Caller, notice: Tables['notices']): boolean =>
  can(caller, notice.createdBy === caller.userId ? 'notice.post' : 'notice.seeAllReaders', notice);

/** The recipients of each class that these notices went to, and under null those of the whole kindergarten. */
async function recipientsOf(
  db: Db,
  notices: readonly NoticeRow[]
): Promise<Map<string | null, Set<string>>> {
  const audiences = new Map(notices.map(notice => [notice.classId, new Set<string>()]));
  if (!notices[0]) return audiences;
  let query = selectRecipients(db, notices[0].kindergartenId, null)
    .leftJoin('memberClasses', 'membershipId', 'memberships.id')
    .select(['classId', sql<string>`string_agg("userId", ',')`.as('userIds')])
    .groupBy('classId');
  if (!audiences.has(null)) query = query.where('classId', 'in', [...audiences.keys()]);
  for (const { classId, userIds } of await query.execute()) {
    for (const userId of userIds.split(',')) {
      audiences.get(null)?.add(userId);
      audiences.get(classId)?.add(userId);
    }
  }
  return audiences;
}

/** Makes the function that presents any of these notices, all of one kindergarten, with the readers that the caller may see. */
async function noticePresenter(
  { db, caller }: Context,
  notices: readonly NoticeRow[]
): Promise<(notice: NoticeRow) => Notice> {
  const readers = new Map<string, string[]>();
  const overseen = notices.filter(notice => seesReaders(caller, notice));
  const others = notices.filter(notice => !overseen.includes(notice));
  for (const group of [overseen, others]) {
    if (group.length === 0) continue;
    let query = db
      .selectFrom('noticeReads')
      .select(['noticeId', sql<string>`string_agg("userId", ',')`.as('userIds')])
      .where(
        'noticeId',
        'in',
        group.map(notice => notice.id)
      )
      .groupBy('noticeId');
    if (group === others) query = query.where('userId', '=', caller.userId);
    for (const { noticeId, userIds } of await query.execute())
      readers.set(noticeId, userIds.split(','));
  }
  const audiences = await recipientsOf(db, overseen);

  return notice => {
    const {
      id,
      kindergartenId,
      classId,
      className,
      createdBy,
      authorName,
      title,
      body,
      createdAt,
    } = notice;
    const readBy = readers.get(id) ?? [];
    const recipients = overseen.includes(notice) ? audiences.get(classId) : undefined;
    return {
      id,
      kindergartenId,
      classId,
      className,
      authorId: createdBy,
      authorName,
      title,
      body,
      readBy,
      createdAt,
      ...(recipients && {
        readCount: readBy.filter(userId => recipients.has(userId)).length,
        recipientCount: recipients.size,
      }),
    };
  };
}

export async function readNotice(ctx: Context, { id }: { id: string }): Promise<Notice> {
  const notice = await selectNotices(ctx.db).where('notices.id', '=', id).executeTakeFirstOrThrow();
  return (await noticePresenter(ctx, [notice]))(notice);
}

export async function noticePage(
  ctx: Context,
  kindergartenId: string,
  page: PageRequest
): Promise<Page<Notice>> {
  if (!takesPart(ctx.caller, { kindergartenId })) return { items: [], nextCursor: null };
  const inReach = within(findReach(ctx.caller, 'class.read', kindergartenId), 'notices.classId');
  const query = selectNotices(ctx.db)
    .where('notices.kindergartenId', '=', kindergartenId)
    .where(eb => eb.or([eb('notices.classId', 'is', null), inReach]));
  const notices = await fetchPage(query, page, newestFirst('notices'));
  return mapPage(notices, await noticePresenter(ctx, notices.items));
}

/** The notice, of a size that does not grow with its readers. */
export const briefly = ({ userId }: Caller, notice: Notice): Notice => ({
  ...notice,
  readBy: notice.readBy.filter(id => id === userId),
});
