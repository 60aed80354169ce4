import { job } from '../../files/jobs';

export const slipsPdfJob = job('slipsPdf', async () => (await import('./slips-pdf')).slipsPdf);
