import { randomBytes, randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Services } from '../kernel/context';
import { isUnderReserve } from '../uploads/reserve';

/** More than most writes need, so that this fails no later than they do. */
const PROBE_BYTES = 16 * 1024;

const canWrite = (database: Database): Promise<boolean> =>
  database
    .write(async db => {
      const probe = { id: randomUUID(), filler: randomBytes(PROBE_BYTES / 2).toString('hex') };
      await db.insertInto('healthProbes').values(probe).execute();
      await db.deleteFrom('healthProbes').where('id', '=', probe.id).execute();
    })
    .then(
      () => true,
      () => false
    );

async function statusOf(services: Services): Promise<'ok' | 'low_space' | 'read_only'> {
  await sql`select 1`.execute(services.database.reader);
  if (!(await canWrite(services.database))) return 'read_only';
  return (await isUnderReserve(services)) ? 'low_space' : 'ok';
}

/** Answers 503 while nothing can be saved, and 500 while the database cannot even be read. */
export function addHealthRoute(app: FastifyInstance, services: Services): void {
  let checking: ReturnType<typeof statusOf> | undefined;
  app.get('/health', async (_request, reply) => {
    // Anybody may ask, so those who ask at once share one check.
    const status = await (checking ??= statusOf(services).finally(() => (checking = undefined)));
    return reply.status(status === 'read_only' ? 503 : 200).send({ status });
  });
}
