import { job } from '../../files/jobs';

export const selfEvaluationJob = job(
  'selfEvaluation',
  async () => (await import('./pdf')).selfEvaluationPdf
);
