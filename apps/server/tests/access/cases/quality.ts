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

// prettier-ignore
export const qualityCases: Cases = {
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
  reopenQualityRecord: [[PRINCIPAL, async s => ({ id: (await s.make.inspection()).record.id })]],
  deleteQualityRecord: [[CLASS_STAFF, fresh('selfCheck')], [PRINCIPAL, fresh('draftInspection')]],
  getQualityResult: [[CLASS_STAFF, the('inspection')], [CLASS_STAFF, the('selfCheck')], [PRINCIPAL, the('draftInspection')]],
  getQualityRecordPdf: [[CLASS_STAFF, the('inspection')]],
  getLastVisits: [[CLASS_STAFF, theClass]],
  listActionItems: [[ALL_STAFF, here], [CLASS_STAFF, s => ({ ...here(s), classId: s.classId })]],
  getActionItem: [[CLASS_STAFF, the('actionItem')]],
  updateActionItem: [
    [PRINCIPAL, async s => ({ id: await freshAction(s), assigneeId: s.teacher.id })],
    [CLASS_STAFF, async s => ({ id: await freshAction(s), status: 'done', photoUrls: [s.photos.inspection] })],
  ],
  closeActionItems: [[CLASS_STAFF, async s => ({ ids: [await freshAction(s)], photoUrls: [s.photos.inspection] })]],
};
