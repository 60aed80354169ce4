import { job } from '../files/jobs';

export const readRosterJob = job(
  'readRoster',
  async () => (await import('./roster-file/read-roster')).readRoster,
  'short'
);
