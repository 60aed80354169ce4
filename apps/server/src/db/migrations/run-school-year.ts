import type { Db } from '../database';

export async function runSchoolYear(_db: Db): Promise<void> {}
