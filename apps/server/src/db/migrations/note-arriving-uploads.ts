import { createTable, integer, text } from './define';
import type { Db } from '../database';

export const noteArrivingUploads = (db: Db): Promise<void> =>
  createTable(db, 'arrivingUploads', { id: text, atMs: integer });
