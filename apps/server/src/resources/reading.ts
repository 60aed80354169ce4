import { sql } from 'kysely';

import { compareNames, uploadUrl, type Resource } from '@sprout/core';

import { categoriesOf, spellingOf } from './categories';
import { wordsOf } from './search';
import { demand, open, takesPart } from '../access';
import type { Db } from '../db/database';
import { fetchBoundedPage, fetchPage, mapPage, newestFirst } from '../db/paging';
import { containing } from '../db/text-search';
import type { Context } from '../kernel/context';
import { read } from '../kernel/handler';

/** A brief page still carries articles up to this size, so that they can be read offline. */
const SHORT_BYTES = 8 * 1024;
const BODY_BYTES = sql<number>`octet_length(body)`;

const selectWithoutBody = (db: Db) =>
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
      'fileUrl',
      'uploads.name as fileName',
      'resources.createdBy as authorId',
      'displayName as authorName',
      'resources.createdAt',
    ]);

export const readResource = ({ db }: Context, { id }: { id: string }): Promise<Resource> =>
  selectWithoutBody(db).select('body').where('resources.id', '=', id).executeTakeFirstOrThrow();

const withoutSeq = <Row extends { seq: number }>({ seq: _seq, ...rest }: Row): Omit<Row, 'seq'> =>
  rest;

/** Answers whether the caller gets any resources: a family that has left gets empty lists. */
function isReader({ caller }: Context, scope: { kindergartenId: string }): boolean {
  demand(caller, 'kindergarten.read', scope);
  return takesPart(caller, scope);
}

export const readingHandlers = {
  ...read('listResources', {
    allow: isReader,
    async run({ db }, { kindergartenId, category, q, brief, ...asked }, reads) {
      if (!reads) return { items: [], nextCursor: null };
      let query = selectWithoutBody(db).select('seq').where('kindergartenId', '=', kindergartenId);
      if (category)
        query = query.where('category', '=', await spellingOf(db, kindergartenId, category));
      for (const word of q ? wordsOf(q) : []) query = query.where(containing('searchText', word));
      const order = newestFirst('resources');

      if (brief) {
        const body = sql<string | null>`case when ${BODY_BYTES} <= ${SHORT_BYTES} then body end`;
        const page = await fetchPage(query.select(body.as('body')), asked, order);
        return mapPage(page, row => ({ ...withoutSeq(row), body: row.body ?? undefined }));
      }
      return mapPage(
        await fetchBoundedPage(query.select('body'), BODY_BYTES, asked, order),
        withoutSeq
      );
    },
  }),

  ...read('listResourceCategories', {
    allow: isReader,
    run: async ({ db }, { kindergartenId }, reads) => ({
      categories: reads ? (await categoriesOf(db, kindergartenId)).sort(compareNames) : [],
    }),
  }),

  ...read('getResource', { allow: (ctx, { id }) => open(ctx, 'resources', id), run: readResource }),
};
