import { access, constants } from 'node:fs/promises';
import path from 'node:path';

import { keepHeapLean } from './lean-heap';
import { print } from './output';
import { serve } from './serve';
import type { Settings } from './settings';
import { stopSignal } from './stop-signal';
import { pooledJobs } from '../wiring/job-pool';
import { openServices, UPLOADS_FOLDER } from '../wiring/services';

export async function start(settings: Settings): Promise<void> {
  const { dataDir, databaseUrl } = settings;
  keepHeapLean();
  const stopped = stopSignal();
  const services = await openServices({ dataDir, databaseUrl, jobs: pooledJobs() });
  const data = databaseUrl ? `PostgreSQL, with uploads in ${dataDir}` : dataDir;
  try {
    // Otherwise nobody would know until a teacher's first photo failed.
    await access(path.join(dataDir, UPLOADS_FOLDER), constants.W_OK);
    await serve(services, settings, stopped, url =>
      print(`Sprout is running at ${url}/app/`, `Its data is in ${data}`)
    );
  } finally {
    await services.close();
  }
}
