import type { Assessment, AssessmentScore, DomainScore, Highlights, Ratio } from '@sprout/core';

import type { Authorship } from '../authorship';
import type { Flag } from '../database';
import type { Authored, Json } from './common';

export type DomainTotal = Ratio & { domainId: string };

/** How a framework stood to the child's class when the assessment was made. */
export type Fit = 'usual' | 'standIn' | 'extra';

export type Picks = Pick<Assessment, 'strengthIds' | 'nextStepIds' | 'momentIds'>;

export interface AssessmentTables {
  assessments: Authored & {
    childId: string;
    /** The class that it was started in, until its first submit settles the class for good. */
    classId: string;
    frameworkId: string;
    frameworkVersion: number;
    termId: string;
    scores: Json<AssessmentScore[]>;
    comment: string;
    authorship: Json<Authorship>;
    status: Assessment['status'];
    submittedAt: string | null;
    everSubmitted: Flag;
    reopenings: number;
    fit: Fit;
    picks: Json<Partial<Picks>>;
    /** Why it was reopened, for staff alone. */
    returnNote: string | null;
  };
  /** Client-made ids whose drafts merged into an assessment that already had an id. */
  assessmentAliases: { id: string; assessmentId: string; createdBy: string };
  reports: Authored & {
    assessmentId: string;
    childId: string;
    domainScores: Json<DomainScore[]>;
    /** The unrounded averages, which summaries are made from. */
    totals: Json<DomainTotal[]>;
    /** A digit per indicator, in the order of the assessment's version, so that summaries need not read the notes. */
    levels: string;
    /** Null in a report from before teachers chose them, which shows its highest and lowest scores. */
    highlights: Json<Highlights> | null;
    /** Null while it is held for review. */
    releasedAt: string | null;
    /** When a principal read it in the review queue. */
    reviewedAt: string | null;
    /** 0 in a report from before openings were recorded. */
    readsKnown: Flag;
  };
  reportReads: { reportId: string; userId: string };
  /** `classId` is the class that the child was in when excused. */
  excusals: Authored & { childId: string; termId: string; classId: string; reason: string };
}

export const ASSESSMENT_TABLES = [
  'assessments',
  'assessmentAliases',
  'reports',
  'reportReads',
  'excusals',
] as const;
