import { job } from '../../files/jobs';

export const qualityExportJob = job(
  'qualityExport',
  async () => (await import('./job')).qualityExport
);
