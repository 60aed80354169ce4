import { job } from '../files/jobs';

export const reportPdfJob = job(
  'reportPdf',
  async () => (await import('./pdf/report-pdf')).reportPdf
);
