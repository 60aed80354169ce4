import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Database, Db } from './database';

const CONNECT_TIMEOUT_MS = 5000;
const SILENCE_MS = 10_000;
const ABANDONED_MS = 5 * 60_000;
const ATTEMPTS = 5;
// A unique or foreign key violation, or a deadlock: another transaction got there first.
const LOST_A_RACE = new Set(['23505', '23503', '40P01']);

export function openPostgres(url: string): Database {
  // SQLite answers counts and sums as numbers, and none of ours passes 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A machine that vanishes closes nothing. These two free its connections, and its locks.
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_MS,
    idle_in_transaction_session_timeout: ABANDONED_MS,
    types,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  return {
    reader: db,
    async write(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await db.transaction().execute(work);
        } catch (error) {
          const lostARace = error instanceof pg.DatabaseError && LOST_A_RACE.has(error.code ?? '');
          if (!lostARace || attempt === ATTEMPTS) throw error;
        }
      }
    },
    close: () => db.destroy(),
  };
}
