import { job } from './jobs';

const photos = () => import('./clean-photo');

export const measurePhotoJob = job(
  'measurePhoto',
  async () => (await photos()).measurePhoto,
  'short'
);

export const cleanPhotoJob = job('cleanPhoto', async () => (await photos()).cleanPhoto, 'short');

export const cleanLargePhotoJob = job('cleanLargePhoto', cleanPhotoJob.load, 'largePhoto');

export const copyPhotoJob = job('copyPhoto', async () => (await photos()).copyPhoto, 'short');

export const exportTableJob = job(
  'exportTable',
  async () => (await import('./export-table')).exportTable
);

/** Writes wait for this one, so it must not wait behind long jobs. */
export const rewriteDatabaseJob = job(
  'rewriteDatabase',
  async () => (await import('../db/sqlite-scrub')).rewriteFile,
  'upkeep'
);
