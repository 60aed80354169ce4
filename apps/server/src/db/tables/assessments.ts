import type { Assessment, AssessmentScore, DomainScore, Ratio } from '@sprout/core';

import type { Flag } from '../database';
import type { Authored, Json } from './common';

/** By user id, the parts of a draft that hold what that person entered. */
export type Authorship = Record<string, string[]>;

export type DomainTotal = Ratio & { domainId: string };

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
  };
}

export const ASSESSMENT_TABLES = ['assessments', 'assessmentAliases', 'reports'] as const;
