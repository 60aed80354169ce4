import { job } from '../files/jobs';

export const cleanArticleJob = job(
  'cleanArticle',
  async () => (await import('./clean-article')).cleanArticle,
  'short'
);
