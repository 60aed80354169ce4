import { access, constants } from 'node:fs/promises';
import path from 'node:path';

import { keepHeapLean } from './lean-heap';
import { missingFiles, print, tell } from './output';
import { serve } from './serve';
import type { Settings } from './settings';
import { stopSignal } from './stop-signal';
import { contentsOf } from '../backup/snapshot';
import { pooledJobs } from '../wiring/job-pool';
import { openServices, UPLOADS_FOLDER } from '../wiring/services';

export async function start(settings: Settings): Promise<void> {
  const { dataDir, databaseUrl, policy } = settings;
  keepHeapLean();
  // Rewriting the database takes a temporary copy, which belongs on the same disk.
  process.env.SQLITE_TMPDIR ??= dataDir;
  const stopped = stopSignal();
  const services = await openServices({ dataDir, databaseUrl, policy, jobs: pooledJobs() });
  const data = databaseUrl ? `PostgreSQL, with uploads in ${dataDir}` : dataDir;
  const uploads = path.join(dataDir, UPLOADS_FOLDER);
  try {
    // Otherwise nobody would know until a teacher's first photo failed.
    await access(uploads, constants.W_OK);
    const { missingIds } = await contentsOf(services.database.reader, services.files);
    if (missingIds.length > 0)
      tell(`Warning: ${missingFiles(missingIds)} from ${uploads}. Check that it is mounted.`);
    await serve(services, settings, stopped, url =>
      print(`Sprout is running at ${url}/app/`, `Its data is in ${data}`)
    );
  } finally {
    await services.close();
  }
}
