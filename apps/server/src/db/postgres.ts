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

/** Gives a failure the stack of the code that asked. The driver's own leads only to its socket. */
function withOwnStack(error: Error): never {
  Error.captureStackTrace(error);
  throw error;
}

function run(client: pg.PoolClient, query: CompiledQuery): Promise<QueryResult<unknown>> {
  return new Promise<QueryResult<unknown>>((resolve, reject) => {
    // `client.query({ text, values })` makes a slow copy of its options, and a `Query` is taken as it is.
    const statement = new pg.Query(query.sql, query.parameters as unknown[], (error, result) =>
      error
        ? reject(error)
        : resolve({ rows: result.rows, numAffectedRows: BigInt(result.rowCount ?? 0) })
    );
    client.query(Object.assign(statement, { name: nameOf(query) }));
  }).catch(withOwnStack);
}

/** Writes all the queries that `send` makes in one system call, which saves a sixth of a list's time. */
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

/**
 * Reads asked for in one turn of the event loop share a connection, each as its own transaction.
 * Under load this halves the processor time of a list.
 */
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
    // The first statement does not wait for BEGIN's answer.
    return (await Promise.all([client.query('begin'), run(client, query)]))[1];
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
  // If a statement had failed, PostgreSQL answers COMMIT with ROLLBACK and no error.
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
    // If either machine loses power, these settings end its connections and free its locks.
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_MS,
    idle_in_transaction_session_timeout: ABANDONED_MS,
    pipeline: true,
    types,
  });
  // A lost connection fails its query and leaves the pool. Without listeners it would end the process.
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
