import type { Repeat, Schedule } from '@sprout/core';

import type { Authored, Json } from './common';

export interface MonitoringTables {
  /** Is new after each change that monitoring can see. Its row lock makes those changes take turns. */
  qualityRevisions: { kindergartenId: string; revision: number };
  assignments: Authored & {
    kindergartenId: string;
    templateId: string;
    classIds: Json<string[]>;
    firstDueOn: string;
    repeat: Repeat;
    /** Null unless it is daily. */
    weekdays: Json<number[]> | null;
    endsOn: string | null;
    pauses: Json<Schedule['pauses']>;
    /** Checks due before this date have been made. Null once there are no more to make. */
    pendingFrom: string | null;
    /** The clock's day when its checks were last made. One in the future shows that it was wrong. */
    settledOn: string;
  };
  excusedChecks: {
    assignmentId: string;
    dueOn: string;
    classId: string;
    kindergartenId: string;
    reason: string | null;
  };
}

export const MONITORING_TABLES = ['qualityRevisions', 'assignments', 'excusedChecks'] as const;
