import type { Db } from '../database';

export async function extendFamilyRecords(_db: Db): Promise<void> {}
