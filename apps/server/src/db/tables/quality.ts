import type {
  ActionItem,
  DimensionScore,
  QualityRecord,
  QualityScore,
  TemplateKind,
} from '@sprout/core';

import type { Flag } from '../database';
import type { Json } from './common';

/** What a submit works out, so that no list has to. */
export interface RecordOutcome {
  percent: number | null;
  dimensionScores: DimensionScore[];
  lowItemIds: string[];
}

export interface QualityTables {
  qualityRecords: {
    id: string;
    kindergartenId: string;
    classId: string;
    templateId: string;
    /** Null on a scheduled check that nobody has started. */
    templateVersion: number | null;
    kind: TemplateKind;
    status: QualityRecord['status'];
    assignmentId: string | null;
    dueOn: string | null;
    completedOn: string | null;
    submittedAt: string | null;
    /** With `seq`, the record's place in time: where it was first submitted, or else due or started. */
    day: string;
    seq: number;
    /** Null on a scheduled check. */
    createdBy: string | null;
    createdAt: string;
    raterId: string | null;
    /** Everybody who has changed its scores. */
    scorerIds: Json<string[]>;
    /** Null in a draft. */
    outcome: Json<RecordOutcome> | null;
    scores: Json<QualityScore[]>;
  };
  actionItems: {
    id: string;
    kindergartenId: string;
    classId: string;
    recordId: string;
    templateId: string;
    itemId: string;
    text: string;
    status: ActionItem['status'];
    /** The finding as it was last submitted low, which stays readable while the record is reopened. */
    value: number;
    maxScore: number;
    raterNote: string | null;
    raterPhotoUrls: Json<string[]>;
    raisedOn: string;
    dueOn: string;
    repeat: Flag;
    assigneeId: string | null;
    note: string | null;
    photoUrls: Json<string[]>;
    doneAt: string | null;
    seq: number;
  };
  /** How many action items there are of each kind, so that no screen has to count them. */
  actionCounts: {
    kindergartenId: string;
    /** Empty for those that are done. */
    dueOn: string;
    /** The month of `raisedOn`, as YYYY-MM. */
    raisedIn: string;
    classId: string;
    count: number;
  };
}

export const QUALITY_TABLES = ['qualityRecords', 'actionItems', 'actionCounts'] as const;
