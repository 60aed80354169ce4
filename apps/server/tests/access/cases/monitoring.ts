import { PRINCIPAL, ALL_STAFF, here, the, fresh, type Cases } from './common';

// prettier-ignore
export const monitoringCases: Cases = {
  createAssignment: [[PRINCIPAL, s => ({ templateId: s.selfCheckTemplate.id, classIds: [s.classId], firstDueOn: '2030-01-07', repeat: 'weekly' })]],
  listAssignments: [[PRINCIPAL, here]],
  getAssignment: [[PRINCIPAL, the('assignment')]],
  updateAssignment: [[PRINCIPAL, fresh('assignment', { endsOn: '2031-01-01' })]],
  deleteAssignment: [[PRINCIPAL, fresh('assignment')]],
  excuseChecks: [[PRINCIPAL, s => ({ ...here(s), ids: [s.classId], reason: 'Snow' })]],
  getPunctuality: [[ALL_STAFF, here]],
  getQualityDashboard: [[PRINCIPAL, s => ({ ...here(s), templateId: s.inspectionTemplate.id, trendClassId: s.classId })]],
  getQualityAttention: [[PRINCIPAL, here]],
  getPlaceQuality: [[PRINCIPAL, s => ({ id: s.classId, templateId: s.inspectionTemplate.id })]],
  getQualityReportPdf: [[PRINCIPAL, here]],
  getQualityExportProgress: [[PRINCIPAL, here]],
  exportQualityDashboard: [[PRINCIPAL, s => ({ ...here(s), templateId: s.inspectionTemplate.id, format: 'csv' })]],
};
