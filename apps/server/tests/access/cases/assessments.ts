import { randomUUID } from 'node:crypto';

import {
  PRINCIPAL,
  CLASS_STAFF,
  ALL_STAFF,
  FAMILY,
  CLASS,
  MEMBERS,
  here,
  ofChild,
  theChild,
  the,
  fresh,
  inTerm,
  sheet,
  levels,
  type Cases,
} from './common';
import { TERM } from '../../support/busy-school';

const termCases: Cases['getTermProgress'] = [
  [ALL_STAFF, s => ({ ...here(s), term: TERM })],
  [CLASS_STAFF, s => ({ ...here(s), term: TERM, classId: s.classId })],
];

// prettier-ignore
export const assessmentsCases: Cases = {
  getHome: [[MEMBERS, here]],
  createAssessment: [[CLASS_STAFF, s => ({ ...ofChild(s), ...inTerm(s), term: randomUUID(), scores: levels })]],
  listAssessments: [[FAMILY, ofChild], [CLASS, s => ({ classId: s.classId })]],
  getAssessment: [[FAMILY, s => ({ id: s.report.assessmentId })], [CLASS_STAFF, the('draft')]],
  updateAssessment: [[CLASS_STAFF, fresh('draft', { scores: levels })]],
  submitAssessment: [
    [CLASS_STAFF, async s => ({ id: (await s.make.draft(undefined, '')).id })],
    [CLASS_STAFF, s => ({ id: s.report.assessmentId })],
  ],
  reopenAssessment: [[PRINCIPAL, async s => ({ id: (await s.make.report()).assessmentId })]],
  deleteAssessment: [[CLASS_STAFF, fresh('draft')]],
  getClassSheet: [[CLASS_STAFF, sheet]],
  excuseChild: [[CLASS_STAFF, async s => ({ id: (await s.make.child()).id, term: TERM, reason: 'Away' })]],
  endExcusal: [[CLASS_STAFF, s => ({ id: s.childId, term: TERM })]],
  getClassReports: [[CLASS_STAFF, s => ({ id: s.classId, term: TERM })]],
  markHeldReportRead: [[PRINCIPAL, the('report')]],
  releaseReports: [[PRINCIPAL, s => ({ reportIds: [s.report.id] })]],
  markReportRead: [[['parent'], the('report')]],
  getTermProgress: termCases,
  getTermDelivery: termCases,
  getChildrenAtLevel: [[ALL_STAFF, s => ({ ...inTerm(s), indicatorId: 'a', level: 3 })]],
  listReports: [[FAMILY, ofChild]],
  getReport: [[FAMILY, the('report')]],
  getReportContent: [[FAMILY, the('report')]],
  getReportPdf: [[FAMILY, the('report')]],
  getClassReportsPdf: [[CLASS_STAFF, sheet]],
  getChildTrend: [[FAMILY, theChild]],
  getAssessmentSummary: [[ALL_STAFF, inTerm], [CLASS_STAFF, s => ({ ...inTerm(s), classId: s.classId })]],
  exportAssessmentSummary: [
    [ALL_STAFF, s => ({ ...inTerm(s), format: 'csv' })],
    [ALL_STAFF, s => ({ ...inTerm(s), format: 'xlsx' })],
    [CLASS_STAFF, s => ({ ...inTerm(s), classId: s.classId, format: 'csv' })],
  ],
};
