import { createTable, integer, text } from './define';
import type { Db } from '../database';

export async function watchTheServer(db: Db): Promise<void> {
  await createTable(db, 'tidyClock', { id: integer, atMs: integer });
  await createTable(db, 'healthProbes', { id: text, filler: text });
}
