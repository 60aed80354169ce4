import {
  PRINCIPAL,
  CLASS_STAFF,
  ALL_STAFF,
  FAMILY,
  CLASS,
  MEMBERS,
  PARTICIPANTS,
  here,
  ofChild,
  theChild,
  theClass,
  the,
  fresh,
  type Cases,
} from './common';

const homeNote = s =>
  s.parent.api.createObservation({ ...ofChild(s), text: 'Sang', observedOn: '2025-01-07' });

const freshNotice = async s => ({
  id: (
    await s.teacher.api.createNotice({
      ...here(s),
      classId: s.classId,
      title: 'Trip',
      body: 'Monday',
    })
  ).id,
});

// prettier-ignore
export const familyCases: Cases = {
  createObservation: [[FAMILY, s => ({ ...ofChild(s), text: 'Hopped', observedOn: '2025-01-07', photoUrls: [s.photos.observation] })]],
  listObservations: [[FAMILY, ofChild]],
  getObservation: [[FAMILY, the('observation')]],
  updateObservation: [[['parent'], async s => ({ id: (await homeNote(s)).id, sharedWithFamily: true })]],
  countObservationCopies: [[CLASS_STAFF, the('observation')]],
  deleteObservation: [[CLASS_STAFF, fresh('observation')], [['principal', 'parent'], async s => ({ id: (await homeNote(s)).id })]],
  getClassObserving: [[CLASS_STAFF, theClass]],
  getChildEvidence: [[FAMILY, theChild]],
  getClassEvidence: [[CLASS_STAFF, w => ({ ...theClass(w), indicatorId: 'a' })]],
  createGrowthBook: [[CLASS_STAFF, s => ({ ...ofChild(s), title: 'Book', items: [{ kind: 'report', refId: s.report.id }] })]],
  listGrowthBooks: [[FAMILY, ofChild]],
  getGrowthBook: [[FAMILY, the('book')], [CLASS_STAFF, the('draftBook')]],
  getGrowthBookContent: [[FAMILY, the('book')], [CLASS_STAFF, the('draftBook')]],
  updateGrowthBook: [[CLASS_STAFF, async s => ({ ...(await fresh('book')(s)), items: [{ kind: 'observation', refId: s.observation.id }] })]],
  publishGrowthBook: [[CLASS_STAFF, async s => ({ id: (await s.make.draftBook('Our year')).id })]],
  unpublishGrowthBook: [[CLASS_STAFF, fresh('book')]],
  deleteGrowthBook: [[CLASS_STAFF, fresh('draftBook')]],
  getChildArchive: [[FAMILY, theChild]],
  listChildContacts: [[FAMILY, theChild]],
  createThread: [
    [['teacher'], s => ({ ...ofChild(s), participantId: s.parent.id })],
    [['parent'], s => ({ ...ofChild(s), participantId: s.teacher.id })],
    [[], s => ({ ...ofChild(s), participantId: s.otherFamily.id })],
    [[], s => ({ ...ofChild(s), participantId: s.otherTeacher.id })],
  ],
  listThreads: [[MEMBERS, here]],
  getThread: [[FAMILY, the('thread')]],
  markThreadRead: [[FAMILY, the('thread')]],
  createMessage: [[PARTICIPANTS, s => ({ threadId: s.thread.id, text: 'Hello', photoUrl: s.photos.message })]],
  listMessages: [[FAMILY, s => ({ threadId: s.thread.id })]],
  getMessage: [[FAMILY, the('message')]],
  deleteMessage: [[CLASS_STAFF, fresh('message')]],
  createNotice: [
    [CLASS_STAFF, s => ({ ...here(s), classId: s.classId, title: 'Trip', body: 'Monday' })],
    [PRINCIPAL, s => ({ ...here(s), title: 'Closed', body: 'Friday' })],
  ],
  listNotices: [[MEMBERS, here]],
  getNotice: [[CLASS, the('notice')]],
  deleteNotice: [[CLASS_STAFF, freshNotice]],
  updateNotice: [
    [['teacher'], async s => ({ ...(await freshNotice(s)), classId: s.classId, title: 'Outing' })],
    [[], the('notice', { classId: null })],
  ],
  markNoticeRead: [[CLASS, the('notice')]],
  listNoticeNonReaders: [[CLASS_STAFF, the('notice')]],
  createResource: [[ALL_STAFF, s => ({ ...here(s), title: 'R', category: 'C', body: '<p>B</p>', fileUrl: s.photos.resource })]],
  listResources: [[MEMBERS, here]],
  listResourceCategories: [[MEMBERS, here]],
  getResource: [[MEMBERS, the('resource')]],
  updateResource: [[CLASS_STAFF, async s => ({ ...(await fresh('resource')(s)), fileUrl: s.photos.resource })]],
  deleteResource: [[CLASS_STAFF, fresh('resource')]],
};
