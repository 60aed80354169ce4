import type { Db } from '../database';

export async function planMonitoring(_db: Db): Promise<void> {}
