import { job } from './jobs';

export const cleanPhotoJob = job(
  'cleanPhoto',
  async () => (await import('./clean-photo')).cleanPhoto
);

export const exportTableJob = job(
  'exportTable',
  async () => (await import('./export-table')).exportTable
);
