import path from 'node:path';

import { onTestFinished } from 'vitest';

import { scratchFolder } from './command';
import { postgresUrl, scratchPostgres } from './databases';
import type { DataLocation } from '../../src/backup/stored-data';
import { inlineJobs } from '../../src/files/jobs';
import type { Services } from '../../src/kernel/context';
import { localApi } from '../../src/wiring/local-api';
import { openServices } from '../../src/wiring/services';
import { tidy } from '../../src/wiring/tidy';

export type DatabaseKind = 'SQLite' | 'PostgreSQL';

/** A data folder that does not exist yet, and for PostgreSQL an empty schema. */
export async function emptyLocation(kind: DatabaseKind = postgresUrl ? 'PostgreSQL' : 'SQLite') {
  const location: DataLocation = { dataDir: path.join(await scratchFolder(), 'data') };
  if (kind === 'PostgreSQL') {
    const { url, drop } = await scratchPostgres(postgresUrl!);
    onTestFinished(drop);
    location.databaseUrl = url;
  }
  return location;
}

export const settingsFor = ({ dataDir, databaseUrl }: DataLocation) => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});

/** The server's code on real storage, in this process, until the test ends. */
export async function openAt(location: DataLocation) {
  const services = await openServices({ ...location, jobs: inlineJobs() });
  // Or uploads would fail on a machine whose disk is nearly full.
  services.policy = { ...services.policy, reserveBytes: 0 };
  onTestFinished(services.close);
  return { services, connect: (credentials = {}) => localApi(services, credentials) };
}

/** Tidies as often as it takes for tidying to catch up with a clock that was moved on. */
export async function tidyUpToNow(services: Services) {
  const reached = () => services.database.reader.selectFrom('tidyClock').select('atMs').execute();
  const now = services.clock();
  do await tidy(services);
  while ((await reached())[0].atMs < now);
}
