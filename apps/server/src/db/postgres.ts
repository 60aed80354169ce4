import {
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type QueryResult,
} from 'kysely';
import pg from 'pg';

import { inBatches } from './batches';
import type { Database, Db } from './database';
import { queriesThrough, transactionEnded, type Execute } from './driver';

const CONNECT_TIMEOUT_MS = 5000;
const SILENCE_MS = 10_000;
const ABANDONED_MS = 5 * 60_000;
const ATTEMPTS = 5;
// A unique or foreign key violation, or a deadlock: another transaction got there first.
const LOST_A_RACE = new Set(['23505', '23503', '40P01']);

const NAMED_STATEMENTS = 500;
/** A statement with more holds a list of ids, and seldom comes again at the same length. */
const NAMED_PARAMETERS = 24;
const READS_PER_PACKET = 16;

const queriesOn = (execute: Execute): Db =>
  queriesThrough(
    {
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: db => new PostgresIntrospector(db),
    },
    execute
  );

const statementNames = new Map<string, string>();

/** A connection parses and plans a named statement once, and keeps it. */
function nameOf({ sql, parameters: { length } }: CompiledQuery): string | undefined {
  const worthNaming = length > 0 && length <= NAMED_PARAMETERS;
  if (worthNaming && statementNames.size < NAMED_STATEMENTS && !statementNames.has(sql))
    statementNames.set(sql, `s${statementNames.size}`);
  return statementNames.get(sql);
}

/** Or a failure's stack would lead to the socket, and not to the code that asked. */
function withOwnStack(error: Error): never {
  Error.captureStackTrace(error);
  throw error;
}

function run(client: pg.PoolClient, query: CompiledQuery): Promise<QueryResult<unknown>> {
  return new Promise<QueryResult<unknown>>((resolve, reject) => {
    // Given as one object of options, these would be copied in a way that costs more than sending them.
    const statement = new pg.Query(query.sql, query.parameters as unknown[], (error, result) =>
      error
        ? reject(error)
        : resolve({ rows: result.rows, numAffectedRows: BigInt(result.rowCount ?? 0) })
    );
    client.query(Object.assign(statement, { name: nameOf(query) }));
  }).catch(withOwnStack);
}

/** Sends what `send` asks as one packet. A system call for each query costs more than most queries. */
function together<T>({ connection: { stream } }: pg.PoolClient, send: () => T): T {
  stream.cork();
  try {
    return send();
  } finally {
    stream.uncork();
  }
}

interface WaitingRead {
  query: CompiledQuery;
  resolve: (result: Promise<QueryResult<unknown>>) => void;
}

/** Reads asked for in one turn of the event loop travel together, each as its own transaction. */
function readerOn(pool: pg.Pool): Db {
  const waiting: WaitingRead[] = [];

  async function send(reads: WaitingRead[]): Promise<void> {
    const connecting = pool.connect();
    const sent = connecting.then(client =>
      together(client, () => reads.map(({ query }) => run(client, query)))
    );
    reads.forEach(({ resolve }, at) => resolve(sent.then(results => results[at]!)));
    const outcomes = await Promise.allSettled(await sent);
    (await connecting).release(outcomes.some(({ status }) => status === 'rejected'));
  }

  function sendWaiting(): void {
    // A failure to connect reaches each read through its own promise.
    for (const reads of inBatches(waiting.splice(0), READS_PER_PACKET)) send(reads).catch(() => {});
  }

  return queriesOn(
    query =>
      new Promise(resolve => {
        if (waiting.push({ query, resolve }) === 1) setImmediate(sendWaiting);
      })
  );
}

async function transact<T>(client: pg.PoolClient, work: (db: Db) => Promise<T>): Promise<T> {
  let state: 'unopened' | 'open' | 'ended' = 'unopened';
  const db = queriesOn(async query => {
    if (state === 'ended') throw transactionEnded();
    if (state === 'open') return run(client, query);
    state = 'open';
    // The first statement travels with BEGIN.
    const sent = together(client, () => [client.query('begin'), run(client, query)] as const);
    return (await Promise.all(sent))[1];
  });
  const end = async (how: 'commit' | 'rollback'): Promise<string | undefined> => {
    const opened = state === 'open';
    state = 'ended';
    return opened ? (await client.query(how)).command : undefined;
  };

  let result: T;
  try {
    result = await work(db);
  } catch (error) {
    // A connection that cannot roll back is closed, which does the same.
    await end('rollback').then(
      () => client.release(),
      () => client.release(true)
    );
    throw error;
  }
  const outcome = await end('commit').catch((error: unknown) => {
    client.release(true);
    throw error;
  });
  client.release();
  // PostgreSQL answers so, and with no error, if one of the transaction's statements had failed.
  if (outcome === 'ROLLBACK') throw new Error('The transaction was rolled back');
  return result;
}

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
    pipeline: true,
    types,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  return {
    reader: readerOn(pool),
    async write(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await transact(await pool.connect(), work);
        } catch (error) {
          const lostARace = error instanceof pg.DatabaseError && LOST_A_RACE.has(error.code ?? '');
          if (!lostARace || attempt === ATTEMPTS) throw error;
        }
      }
    },
    // PostgreSQL keeps deleted rows until it reuses their space, and no client can overwrite them.
    scrub: async () => {},
    finishScrubs: async () => {},
    close: () => pool.end(),
  };
}
