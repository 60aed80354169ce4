import {
  PRINCIPAL,
  CLASS_STAFF,
  ALL_STAFF,
  here,
  theClass,
  the,
  fresh,
  points,
  freshAction,
  type Cases,
} from './common';

const newArea = async s => ({
  id: (await s.principal.api.createArea({ ...here(s), name: 'Kitchen', memberIds: [s.teacher.id] }))
    .id,
});
const freshVisit = async s => ({ id: (await s.make.inspection()).record.id });

// prettier-ignore
export const qualityCases: Cases = {
  createArea: [[PRINCIPAL, s => ({ ...here(s), name: 'Garden' })]],
  listAreas: [[ALL_STAFF, here]],
  getArea: [[CLASS_STAFF, newArea]],
  updateArea: [[PRINCIPAL, async s => ({ ...(await newArea(s)), name: 'Scullery' })]],
  createQualityRecord: [
    [CLASS_STAFF, s => ({ classId: s.classId, templateId: s.selfCheckTemplate.id, scores: [{ itemId: 'a', value: 3, photoUrls: [s.photos.inspection] }] })],
    [PRINCIPAL, s => ({ classId: s.classId, templateId: s.inspectionTemplate.id })],
  ],
  listQualityRecords: [[ALL_STAFF, here], [CLASS_STAFF, s => ({ ...here(s), classId: s.classId })]],
  getQualityRecord: [[CLASS_STAFF, the('inspection')], [CLASS_STAFF, the('selfCheck')], [PRINCIPAL, the('draftInspection')]],
  updateQualityRecord: [
    [CLASS_STAFF, async s => ({ ...(await fresh('selfCheck')(s)), scores: [{ itemId: 'a', value: 3, photoUrls: [s.photos.inspection] }] })],
    [PRINCIPAL, fresh('draftInspection', points)],
  ],
  submitQualityRecord: [[CLASS_STAFF, fresh('selfCheck')], [PRINCIPAL, the('inspection')]],
  reopenQualityRecord: [[PRINCIPAL, freshVisit]],
  withdrawQualityRecord: [[PRINCIPAL, async s => ({ ...(await freshVisit(s)), reason: 'Wrong class' })]],
  acknowledgeQualityRecord: [[['teacher'], freshVisit]],
  deleteQualityRecord: [[CLASS_STAFF, fresh('selfCheck')], [PRINCIPAL, fresh('draftInspection')]],
  getQualityResult: [[CLASS_STAFF, the('inspection')], [CLASS_STAFF, the('selfCheck')], [PRINCIPAL, the('draftInspection')]],
  getQualityRecordPdf: [[CLASS_STAFF, the('inspection')]],
  getLastVisits: [[CLASS_STAFF, theClass], [CLASS_STAFF, newArea]],
  createActionItem: [[PRINCIPAL, s => ({ classId: s.classId, text: 'Oil the gate' })]],
  exportActionItems: [[PRINCIPAL, s => ({ ...here(s), format: 'csv' })]],
  planActionItems: [[PRINCIPAL, async s => ({ ids: [await freshAction(s)], dueOn: '2100-01-01' })]],
  listActionItems: [[ALL_STAFF, here], [CLASS_STAFF, s => ({ ...here(s), classId: s.classId })]],
  getActionItem: [[CLASS_STAFF, the('actionItem')]],
  updateActionItem: [
    [PRINCIPAL, async s => ({ id: await freshAction(s), assigneeId: s.teacher.id })],
    [CLASS_STAFF, async s => ({ id: await freshAction(s), status: 'done', photoUrls: [s.photos.inspection] })],
  ],
  closeActionItems: [[CLASS_STAFF, async s => ({ ids: [await freshAction(s)], photoUrls: [s.photos.inspection] })]],
};
