import type { Db } from '../database';

export async function closeQualityLoop(_db: Db): Promise<void> {}
