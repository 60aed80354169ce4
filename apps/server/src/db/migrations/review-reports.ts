import type { Db } from '../database';

export async function reviewReports(_db: Db): Promise<void> {}
