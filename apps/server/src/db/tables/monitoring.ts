import type { Repeat, Schedule } from '@sprout/core';

import type { Authored, Json } from './common';

export interface MonitoringTables {
  /** Rises with each change that monitoring can see. Its row lock makes those changes take turns. */
  qualityRevisions: { kindergartenId: string; revision: number };
  assignments: Authored & {
    kindergartenId: string;
    templateId: string;
    classIds: Json<string[]>;
    firstDueOn: string;
    repeat: Repeat;
    endsOn: string | null;
    pauses: Json<Schedule['pauses']>;
    /** Checks due before this date have been made. Null once there are no more to make. */
    pendingFrom: string | null;
  };
  excusedChecks: { assignmentId: string; dueOn: string; classId: string; kindergartenId: string };
  /** Only ever added to: a submit enters a record's figures, and a reopen enters them again to cancel them. */
  qualityLedger: {
    kindergartenId: string;
    revision: number;
    templateId: string;
    templateVersion: number;
    classId: string;
    completedOn: string;
    weight: 1 | -1;
    /** Points and their maximum in turn: overall, then for each dimension in the version's order. */
    totals: Json<number[]>;
    /** Each item's score in the version's order; null where it is not applicable. */
    marks: Json<(number | null)[]>;
  };
}

export const MONITORING_TABLES = [
  'qualityRevisions',
  'assignments',
  'excusedChecks',
  'qualityLedger',
] as const;
