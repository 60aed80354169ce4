import { uploadIdOf } from '@sprout/core';

import { spellingOf } from './categories';
import { cleanArticleJob } from './jobs';
import { readingHandlers, readResource } from './reading';
import { bodyTextOf, searchable, searchTextOf } from './search';
import { can, demand, openLocked, type Located } from '../access';
import { lock } from '../db/database';
import type { Tables } from '../db/tables';
import { authored, type Context, type WriteContext } from '../kernel/context';
import { write } from '../kernel/handler';
import { demandAuthor } from '../kernel/own-deletion';
import { detachAll, replaceAttachments } from '../uploads/attachments';

interface Article {
  body: string;
  bodyText: string;
}

type Content = Pick<Tables['resources'], 'title' | 'category' | 'fileUrl' | 'body' | 'searchText'>;

async function clean({ services }: Context, body: string): Promise<Article> {
  const { html, text } = await services.jobs.run(cleanArticleJob, body);
  return { body: html, bodyText: searchable(text) };
}

/** Makes a resource hold its new file in place of its former one, and answers the columns to store. */
async function settleContent(
  ctx: WriteContext,
  former: Pick<Tables['resources'], 'id' | 'kindergartenId' | 'fileUrl'>,
  { title, category, fileUrl, body, bodyText }: Omit<Content, 'searchText'> & Article
): Promise<Content> {
  const { db } = ctx;
  const { id, kindergartenId } = former;
  await lock(db, `categories ${kindergartenId}`);
  await replaceAttachments(
    ctx,
    { kind: 'resources', id },
    [former.fileUrl],
    [fileUrl],
    'fileUrl',
    'anything'
  );
  const file = fileUrl
    ? await db
        .selectFrom('uploads')
        .select('name')
        .where('id', '=', uploadIdOf(fileUrl))
        .executeTakeFirst()
    : undefined;
  return {
    title,
    category: await spellingOf(db, kindergartenId, category, id),
    fileUrl,
    body,
    searchText: searchTextOf(title, bodyText, file?.name ?? null),
  };
}

async function openToEdit(ctx: Context, { id }: { id: string }): Promise<Located<'resources'>> {
  const resource = await openLocked(ctx, 'resources', id, 'resource.write');
  if (!can(ctx.caller, 'resource.editAny', resource.scope)) demandAuthor(ctx, resource);
  return resource;
}

export const resourceHandlers = {
  ...readingHandlers,

  ...write('createResource', {
    prepare: (ctx, { body }) => clean(ctx, body),
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'resource.write', { kindergartenId }),
    async run(ctx, { id, kindergartenId, title, category, fileUrl = null }, _subject, article) {
      const row = { ...authored(ctx, id), kindergartenId, fileUrl: null };
      const content = await settleContent(ctx, row, { title, category, fileUrl, ...article });
      await ctx.db
        .insertInto('resources')
        .values({ ...row, ...content })
        .execute();
      return readResource(ctx, row);
    },
    creates: 'resources',
    again: 'getResource',
  }),

  ...write('updateResource', {
    prepare: async (ctx, { body }) => (body === undefined ? undefined : clean(ctx, body)),
    allow: openToEdit,
    async run(ctx, input, stored, article) {
      const {
        id,
        title = stored.title,
        category = stored.category,
        fileUrl = stored.fileUrl,
      } = input;
      const content = await settleContent(ctx, stored, {
        title,
        category,
        fileUrl,
        ...(article ?? { body: stored.body, bodyText: bodyTextOf(stored.searchText) }),
      });
      await ctx.db.updateTable('resources').set(content).where('id', '=', id).execute();
      return readResource(ctx, { id });
    },
    again: 'getResource',
  }),

  ...write('deleteResource', {
    allow: openToEdit,
    async run(ctx, { id }) {
      await detachAll(ctx, 'resources', [id]);
      await ctx.db.deleteFrom('resources').where('id', '=', id).execute();
      ctx.afterCommit.push(ctx.services.database.scrub);
    },
  }),
};
