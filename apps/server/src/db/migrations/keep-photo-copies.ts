import type { Db } from '../database';

export async function keepPhotoCopies(_db: Db): Promise<void> {}
