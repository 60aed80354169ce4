import { job } from './jobs';

const photos = () => import('./clean-photo');

export const measurePhotoJob = job(
  'measurePhoto',
  async () => (await photos()).measurePhoto,
  'photo'
);

export const cleanPhotoJob = job('cleanPhoto', async () => (await photos()).cleanPhoto, 'photo');

/** A kind of its own, so that the app's small photos do not queue behind these. */
export const cleanCameraPhotoJob = job('cleanCameraPhoto', cleanPhotoJob.load, 'photo');

export const cleanLargePhotoJob = job('cleanLargePhoto', cleanPhotoJob.load, 'apart');

export const copyPhotoJob = job('copyPhoto', async () => (await photos()).copyPhoto, 'photo');

export const exportTableJob = job(
  'exportTable',
  async () => (await import('./export-table')).exportTable
);

export const rewriteDatabaseJob = job(
  'rewriteDatabase',
  async () => (await import('../db/sqlite-scrub')).rewriteFile,
  'apart'
);
