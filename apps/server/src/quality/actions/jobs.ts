import { job } from '../../files/jobs';

export const actionExportJob = job(
  'actionExport',
  async () => (await import('../../files/export-table')).exportTable
);
