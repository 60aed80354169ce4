import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { openDatabase } from '../db/open';
import { diskFileStore, type FileStore } from '../files/file-store';
import type { Jobs } from '../files/jobs';
import type { Clock, Services } from '../kernel/context';

export const UPLOADS_FOLDER = 'uploads';

const USUAL_POLICY = {
  openToNewKindergartens: true,
  privacyUrl: null,
  reserveBytes: 500 * 1024 * 1024,
};

interface ServiceParts {
  database: Database;
  files: FileStore;
  jobs: Jobs;
  clock: Clock;
}

/** Migrates the database, and takes over closing it and the jobs. */
export async function startServices(parts: ServiceParts): Promise<Services> {
  const close = async (): Promise<void> => {
    await parts.jobs.close();
    await parts.database.close();
  };
  try {
    await migrate(parts.database);
  } catch (error) {
    await close();
    throw error;
  }
  const services = { policy: USUAL_POLICY, ...parts, close };
  return services;
}

export interface ServiceSettings {
  dataDir: string;
  databaseUrl?: string | undefined;
  jobs: Jobs;
  clock?: Clock;
}

export async function openServices({
  dataDir,
  databaseUrl,
  jobs,
  clock = () => Date.now(),
}: ServiceSettings): Promise<Services> {
  const uploads = join(dataDir, UPLOADS_FOLDER);
  await mkdir(uploads, { recursive: true, mode: 0o700 });
  return startServices({
    database: await openDatabase(dataDir, databaseUrl),
    files: diskFileStore(uploads),
    jobs,
    clock,
  });
}
