import type { Assessment, AssessmentScore, DomainScore } from '@sprout/core';

import type { Authored, Json } from './common';

export interface AssessmentTables {
  assessments: Authored & {
    childId: string;
    classId: string;
    frameworkId: string;
    frameworkVersion: number;
    termId: string;
    scores: Json<AssessmentScore[]>;
    comment: string;
    status: Assessment['status'];
    submittedAt: string | null;
  };
  reports: Authored & { assessmentId: string; childId: string; domainScores: Json<DomainScore[]> };
}

export const ASSESSMENT_TABLES = ['assessments', 'reports'] as const;
