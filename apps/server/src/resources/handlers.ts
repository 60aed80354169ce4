import { sql } from 'kysely';

import { foldText, noAccess, uploadUrl, type Resource } from '@sprout/core';

import { can, demand, open, openLocked, type Located } from '../access';
import { cleanArticleJob } from './jobs';
import type { Db } from '../db/database';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import { containing } from '../db/text-search';
import { authored, type Context } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { detachAll, replaceAttachments } from '../uploads/attachments';

const selectResources = (db: Db) =>
  db
    .selectFrom('resources')
    .innerJoin('users', 'users.id', 'resources.createdBy')
    .leftJoin('uploads', join =>
      join.on('uploads.id', '=', sql`substr("fileUrl", ${sql.lit(uploadUrl('').length + 1)})`)
    )
    .select([
      'resources.id',
      'kindergartenId',
      'title',
      'category',
      'body',
      'fileUrl',
      'uploads.name as fileName',
      'resources.createdBy as authorId',
      'displayName as authorName',
      'resources.createdAt',
    ]);

const readResource = ({ db }: Context, { id }: { id: string }): Promise<Resource> =>
  selectResources(db).where('resources.id', '=', id).executeTakeFirstOrThrow();

const searchable = (text: string): string => foldText(text).replace(/\s+/g, ' ').trim();

// Searchable text has no line breaks, so one parts the title from the body.
const searchTextOf = (title: string, bodyText: string): string =>
  `${searchable(title)}\n${bodyText}`;
const bodyTextOf = (searchText: string): string => searchText.slice(searchText.indexOf('\n') + 1);

async function clean(
  { services }: Context,
  body: string
): Promise<{ body: string; bodyText: string }> {
  const { html, text } = await services.jobs.run(cleanArticleJob, body);
  return { body: html, bodyText: searchable(text) };
}

const demandMember = (ctx: Context, scope: { kindergartenId: string }): void =>
  demand(ctx.caller, 'kindergarten.read', scope);

async function openToEdit(ctx: Context, { id }: { id: string }): Promise<Located<'resources'>> {
  const resource = await openLocked(ctx, 'resources', id, 'resource.write');
  if (
    resource.createdBy !== ctx.caller.userId &&
    !can(ctx.caller, 'resource.editAny', resource.scope)
  )
    throw noAccess();
  return resource;
}

export const resourceHandlers = {
  ...write('createResource', {
    prepare: (ctx, { body }) => clean(ctx, body),
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'resource.write', { kindergartenId }),
    async run(
      ctx,
      { id, kindergartenId, title, category, fileUrl = null },
      _subject,
      { body, bodyText }
    ) {
      const row = {
        ...authored(ctx, id),
        kindergartenId,
        title,
        category,
        fileUrl,
        body,
        searchText: searchTextOf(title, bodyText),
      };
      await ctx.db.insertInto('resources').values(row).execute();
      await replaceAttachments(
        ctx,
        { kind: 'resources', id: row.id },
        [],
        [fileUrl],
        'fileUrl',
        'anything'
      );
      return readResource(ctx, row);
    },
    creates: 'resources',
    again: 'getResource',
  }),

  ...read('listResources', {
    allow: demandMember,
    async run({ db }, { kindergartenId, category, q, ...page }) {
      let query = selectResources(db).select('seq').where('kindergartenId', '=', kindergartenId);
      if (category) query = query.where('category', '=', category);
      if (q) query = query.where(containing('searchText', searchable(q)));
      return mapPage(
        await fetchPage(query, page, newestFirst('resources')),
        ({ seq: _seq, ...resource }) => resource
      );
    },
  }),

  ...read('listResourceCategories', {
    allow: demandMember,
    async run({ db }, { kindergartenId }) {
      // Steps through the index from one category to the next, where DISTINCT would read every row.
      const first = sql`select min(category) from resources where "kindergartenId" = ${kindergartenId}`;
      const { rows } = await sql<{ category: string }>`
        with recursive found (name) as (
          ${first} union all select (${first} and category > name) from found where name is not null
        )
        select name as category from found where name is not null order by name`.execute(db);
      return { categories: rows.map(row => row.category) };
    },
  }),

  ...read('getResource', { allow: (ctx, { id }) => open(ctx, 'resources', id), run: readResource }),

  ...write('updateResource', {
    prepare: async (ctx, { body }) => (body === undefined ? undefined : clean(ctx, body)),
    allow: openToEdit,
    async run(ctx, input, stored, cleaned) {
      const { id, category, title = stored.title, fileUrl = stored.fileUrl } = input;
      await replaceAttachments(
        ctx,
        { kind: 'resources', id },
        [stored.fileUrl],
        [fileUrl],
        'fileUrl',
        'anything'
      );
      const searchText = searchTextOf(title, cleaned?.bodyText ?? bodyTextOf(stored.searchText));
      await ctx.db
        .updateTable('resources')
        .set({ title, category, fileUrl, body: cleaned?.body, searchText })
        .where('id', '=', id)
        .execute();
      return readResource(ctx, { id });
    },
    again: 'getResource',
  }),

  ...write('deleteResource', {
    allow: openToEdit,
    async run(ctx, { id }) {
      await detachAll(ctx, 'resources', [id]);
      await ctx.db.deleteFrom('resources').where('id', '=', id).execute();
    },
  }),
};
