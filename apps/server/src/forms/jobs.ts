import { job } from '../files/jobs';

export const readFormJob = job(
  'readForm',
  async () => (await import('./import/read-form')).readForm,
  'short'
);
