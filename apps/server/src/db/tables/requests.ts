import type { ScoreConflict } from '@sprout/core';

import type { Json } from './common';

export interface RequestTables {
  /** One per `Idempotency-Key` that succeeded. */
  receipts: { userId: string; key: string; request: string; recordId: string | null; atMs: number };
  receiptConflicts: {
    userId: string;
    key: string;
    recordId: string;
    conflicts: Json<ScoreConflict[]>;
    atMs: number;
  };
  audits: {
    id: string;
    kindergartenId: string;
    userId: string;
    action: string;
    subjectId: string;
    detail: string | null;
    at: string;
    seq: number;
  };
}

export const REQUEST_TABLES = ['receipts', 'receiptConflicts', 'audits'] as const;
