import { job } from '../../files/jobs';

export const qualityPdfJob = job(
  'qualityPdf',
  async () => (await import('./record-pdf')).qualityPdf
);
