import type {
  ActionItem,
  DimensionScore,
  QualityRecord,
  QualityScore,
  TemplateKind,
} from '@sprout/core';

import type { Authorship } from '../authorship';
import type { Flag } from '../database';
import type { Json } from './common';

/** What a submit works out, so that no list has to. */
export interface RecordOutcome {
  percent: number | null;
  dimensionScores: DimensionScore[];
  lowItemIds: string[];
}

/** What people have entered in a record. */
export interface RecordContent {
  scores: Json<QualityScore[]>;
  strengths: string | null;
  nextStep: string | null;
  authorship: Json<Authorship>;
}

export interface StoredAcknowledgement {
  userId: string;
  at: string;
  reply: string | null;
}

interface NamedPlace {
  id: string;
  kindergartenId: string;
  name: string;
  sortName: string;
  archived: Flag;
}

/** In these tables and monitoring's, a `classId` is that of a place: a class or an area. */
export interface QualityTables {
  areas: NamedPlace & { createdBy: string };
  areaMembers: { membershipId: string; areaId: string };
  /** A view of classes and areas together, for quality alone. */
  places: NamedPlace & { isArea: Flag };
  qualityRecords: RecordContent & {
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
    /** Set by the first submit, so a draft that has it is a correction. */
    completedOn: string | null;
    /** The day that was chosen in a draft, which its next submit makes `completedOn`. */
    chosenDay: string | null;
    submittedAt: string | null;
    /** With `seq`, the record's place in time: where it was first submitted, or else due or started. */
    day: string;
    seq: number;
    /** Null on a scheduled check. */
    createdBy: string | null;
    createdAt: string;
    raterId: string | null;
    /** Null in a draft. */
    outcome: Json<RecordOutcome> | null;
    acknowledgements: Json<StoredAcknowledgement[]> | null;
    /** The kindergarten's revision at its last submit. */
    revision: number | null;
    reopenings: number;
    /** In a correction, what cancelling it brings back. */
    beforeCorrection: Json<RecordContent & { submittedAt: string | null }> | null;
  };
  actionItems: {
    id: string;
    kindergartenId: string;
    classId: string;
    /** These four, `value` and `maxScore` are null on one that was added by hand. */
    recordId: string | null;
    templateId: string | null;
    itemId: string | null;
    itemText: string | null;
    /** Null on one that a score raised. */
    createdBy: string | null;
    /** The item's text, until somebody writes an instruction. */
    text: string;
    status: ActionItem['status'];
    critical: Flag;
    /** The finding as it was last submitted low, which stays readable while the record is reopened. */
    value: number | null;
    maxScore: number | null;
    raterNote: string | null;
    raterPhotoUrls: Json<string[]>;
    raisedOn: string;
    dueOn: string;
    repeat: Flag;
    assigneeId: string | null;
    note: string | null;
    photoUrls: Json<string[]>;
    doneAt: string | null;
    doneBy: string | null;
    /** The closing's place in time, to compare with a record's `day` and `seq`. */
    doneOn: string | null;
    doneSeq: number | null;
    outcome: ActionItem['outcome'];
    /** The record that gave the outcome, and its day. */
    settledBy: string | null;
    settledOn: string | null;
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

export const QUALITY_TABLES = [
  'areas',
  'areaMembers',
  'qualityRecords',
  'actionItems',
  'actionCounts',
] as const;
