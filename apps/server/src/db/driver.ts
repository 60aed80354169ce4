import {
  Kysely,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';

import type { Db } from './database';

export type Execute = (query: CompiledQuery) => Promise<QueryResult<unknown>>;

function unsupported(): never {
  throw new Error('Use Database.write for a transaction, and pages in place of a stream');
}

const nothing = async (): Promise<void> => {};

export const transactionEnded = (): Error => new Error('The transaction has ended');

/** Kysely as a builder of queries alone. Connections and transactions are up to `execute`. */
export function queriesThrough(language: Omit<Dialect, 'createDriver'>, execute: Execute): Db {
  const connection = { executeQuery: execute, streamQuery: unsupported } as DatabaseConnection;
  return new Kysely({
    dialect: {
      ...language,
      createDriver: () => ({
        init: nothing,
        acquireConnection: async () => connection,
        releaseConnection: nothing,
        destroy: nothing,
        beginTransaction: unsupported,
        commitTransaction: unsupported,
        rollbackTransaction: unsupported,
      }),
    },
  });
}
