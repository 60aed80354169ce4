import type { Db } from '../database';

export async function followMembers(_db: Db): Promise<void> {}
