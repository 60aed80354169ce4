import { job } from '../files/jobs';

const load = async () => (await import('./pdf/report-pdf')).reportPdf;

/** A family's PDF never waits behind a class's. */
export const reportPdfJob = job('reportPdf', load, 'short');
export const classReportsPdfJob = job('classReportsPdf', load);
