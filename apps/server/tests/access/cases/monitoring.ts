import { PRINCIPAL, ALL_STAFF, here, the, fresh, type Cases } from './common';

async function newCheckId(s): Promise<string> {
  const { id } = await s.make.assignment();
  const { items } = await s.principal.api.listQualityRecords({
    ...here(s),
    status: 'draft',
    limit: 200,
  });
  return items.find(check => check.assignmentId === id).id;
}

// prettier-ignore
export const monitoringCases: Cases = {
  createAssignment: [[PRINCIPAL, s => ({ templateId: s.selfCheckTemplate.id, classIds: [s.classId], firstDueOn: '2030-01-07', repeat: 'weekly' })]],
  listAssignments: [[PRINCIPAL, here]],
  getAssignment: [[PRINCIPAL, the('assignment')]],
  updateAssignment: [[PRINCIPAL, fresh('assignment', { endsOn: '2031-01-01' })]],
  deleteAssignment: [[PRINCIPAL, fresh('assignment')]],
  excuseChecks: [[PRINCIPAL, async s => ({ ...here(s), ids: [await newCheckId(s)], reason: 'Snow' })]],
  getPunctuality: [[ALL_STAFF, here]],
  getQualityDashboard: [[PRINCIPAL, s => ({ ...here(s), templateId: s.inspectionTemplate.id, trendClassId: s.classId })]],
  getQualityAttention: [[PRINCIPAL, here]],
  getPlaceQuality: [[PRINCIPAL, s => ({ id: s.classId, templateId: s.inspectionTemplate.id })]],
  getQualityReportPdf: [[PRINCIPAL, here]],
  getQualityExportProgress: [[PRINCIPAL, here]],
  exportQualityDashboard: [[PRINCIPAL, s => ({ ...here(s), templateId: s.inspectionTemplate.id, format: 'csv' })]],
};
