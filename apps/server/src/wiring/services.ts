import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { openDatabase } from '../db/open';
import { renewSortNames } from '../db/sort-name';
import { diskFileStore, type FileStore } from '../files/file-store';
import type { Jobs } from '../files/jobs';
import { sweepScratchFolders } from '../files/scratch-folder';
import type { Clock, Policy, Services } from '../kernel/context';
import { USUAL_RESERVE_BYTES } from '../uploads/reserve';

export const UPLOADS_FOLDER = 'uploads';

const USUAL_POLICY: Policy = {
  openToNewKindergartens: true,
  privacyUrl: null,
  reserveBytes: USUAL_RESERVE_BYTES,
};

interface ServiceParts {
  policy?: Policy | undefined;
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
    await parts.database.write(renewSortNames);
  } catch (error) {
    await close();
    throw error;
  }
  return { ...parts, policy: parts.policy ?? USUAL_POLICY, close };
}

export interface ServiceSettings {
  dataDir: string;
  databaseUrl?: string | undefined;
  jobs: Jobs;
  policy?: Policy;
  clock?: Clock;
}

export async function openServices({
  dataDir,
  databaseUrl,
  jobs,
  policy,
  clock = () => Date.now(),
}: ServiceSettings): Promise<Services> {
  const uploads = join(dataDir, UPLOADS_FOLDER);
  await mkdir(uploads, { recursive: true, mode: 0o700 });
  await sweepScratchFolders(dataDir);
  return startServices({
    database: await openDatabase(dataDir, databaseUrl),
    files: diskFileStore(uploads),
    jobs,
    policy,
    clock,
  });
}
