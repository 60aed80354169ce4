import type { FeatureRoutes } from '@/navigation/types';

export interface ScoringParams {
  ClassAssessments: { classId: string; term?: string; frameworkId?: string };
  AssessmentForm: { childId: string; frameworkId?: string; term?: string };
  QualityForm: { recordId: string; templateId?: string; classId?: string };
}

export const scoringRoutes: FeatureRoutes<ScoringParams> = {
  ClassAssessments: {
    path: 'classes/:classId/assessments',
    title: 'Assessments',
    needs: 'assessment.write',
    load: async () => (await import('./ClassAssessmentsScreen')).ClassAssessmentsScreen,
  },
  AssessmentForm: {
    path: 'children/:childId/assess',
    title: 'Assessment',
    needs: 'assessment.write',
    load: async () => (await import('./AssessmentFormScreen')).AssessmentFormScreen,
  },
  QualityForm: {
    path: 'quality-records/:recordId/score',
    title: 'Checklist',
    needs: 'selfcheck.write',
    load: async () => (await import('./QualityFormScreen')).QualityFormScreen,
  },
};
