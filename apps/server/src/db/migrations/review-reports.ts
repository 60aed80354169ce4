import { createTable, idOf, integer, partOf, text } from './define';
import type { Db } from '../database';

/**
 * A framework with no age band was an extra where the class had at least half as many assessments
 * on one with a band. One with a band stood in, unless it is the class's band and its most used.
 */
async function settleFits(db: Db): Promise<void> {
  const rounds = await db
    .selectFrom('assessments')
    .innerJoin('classes', 'classes.id', 'classId')
    .select(['classId', 'termId', 'frameworkId', 'ageBand'])
    .select(eb => eb.fn.countAll<number>().as('count'))
    .groupBy(['classId', 'termId', 'frameworkId', 'ageBand'])
    .execute();
  const frameworks = await db
    .selectFrom('forms')
    .innerJoin('formVersions', 'formId', 'id')
    .select(['id', 'content'])
    .whereRef('formVersions.version', '=', 'forms.version')
    .where('kind', '=', 'framework')
    .execute();
  const bands = new Map(
    frameworks.map(({ id, content }) => [id, (JSON.parse(content) as { ageBand: unknown }).ageBand])
  );

  const mostBanded = new Map<string, number>();
  for (const { classId, termId, frameworkId, count } of rounds) {
    const key = `${classId} ${termId}`;
    if (bands.get(frameworkId)) mostBanded.set(key, Math.max(count, mostBanded.get(key) ?? 0));
  }
  for (const { count, ageBand, ...round } of rounds) {
    const rival = mostBanded.get(`${round.classId} ${round.termId}`) ?? 0;
    const band = bands.get(round.frameworkId);
    const fit = band
      ? (count < rival || band !== ageBand) && 'standIn'
      : 2 * rival >= count && 'extra';
    if (!fit) continue;
    await db
      .updateTable('assessments')
      .set({ fit })
      .where(eb => eb.and(round))
      .execute();
  }
}

export async function reviewReports(db: Db): Promise<void> {
  const assessments = db.schema.alterTable('assessments');
  await assessments.addColumn('fit', 'text', each => each.notNull().defaultTo('usual')).execute();
  await assessments.addColumn('picks', 'text', each => each.notNull().defaultTo('{}')).execute();
  await assessments.addColumn('returnNote', 'text').execute();
  await assessments
    .addColumn('reopenings', 'integer', each => each.notNull().defaultTo(0))
    .execute();
  await settleFits(db);

  const reports = db.schema.alterTable('reports');
  for (const column of ['releasedAt', 'reviewedAt', 'highlights'])
    await reports.addColumn(column, 'text').execute();
  await reports.addColumn('readsKnown', 'integer', each => each.notNull().defaultTo(0)).execute();
  await db
    .updateTable('reports')
    .set(eb => ({ releasedAt: eb.ref('createdAt') }))
    .execute();
  await db.schema.createIndex('reports_releasedAt').on('reports').column('releasedAt').execute();

  await createTable(
    db,
    'reportReads',
    { reportId: partOf('reports'), userId: text },
    { primary: ['reportId', 'userId'] }
  );
  await createTable(
    db,
    'excusals',
    {
      id: text,
      childId: partOf('children'),
      termId: partOf('terms'),
      classId: idOf('classes'),
      reason: text,
      createdBy: text,
      createdAt: text,
      seq: integer,
    },
    { unique: [['childId', 'termId']], indexes: [['termId', 'classId'], ['classId']] }
  );
}
