import type { FeatureRoutes } from '@/navigation/types';

export interface ReportParams {
  Growth: { childId?: string; part?: string } | undefined;
  Report: { reportId: string };
  Reports: { term?: string } | undefined;
  ReportReview: { classId: string; term: string };
  AssessmentSummary: { classId?: string; frameworkId?: string; term?: string } | undefined;
}

export const reportRoutes: FeatureRoutes<ReportParams> = {
  Growth: {
    path: 'growth',
    title: 'Growth',
    load: async () => (await import('./GrowthScreen')).GrowthScreen,
  },
  Report: {
    path: 'reports/:reportId',
    title: 'Report',
    load: async () => (await import('./ReportScreen')).ReportScreen,
  },
  Reports: {
    path: 'reports',
    title: 'Reports',
    needs: 'report.release',
    load: async () => (await import('./ReportsScreen')).ReportsScreen,
  },
  ReportReview: {
    path: 'classes/:classId/review',
    title: 'Read reports',
    needs: 'report.release',
    load: async () => (await import('./ReportReviewScreen')).ReportReviewScreen,
  },
  AssessmentSummary: {
    path: 'assessment-summary',
    title: 'Assessment summary',
    needs: 'assessment.summarise',
    load: async () => (await import('./AssessmentSummaryScreen')).AssessmentSummaryScreen,
  },
};
