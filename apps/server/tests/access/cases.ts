import { randomUUID } from 'node:crypto';

import { uploadIdOf, type InputOf, type OperationName } from '@sprout/core';

import { PASSWORD } from '../support';
import { dimensions, domains, TERM, type BusySchool } from '../support/busy-school';

/** A valid call, and who may make it. Everybody else must be refused. */
export type Case<N extends OperationName = OperationName> = [
  allowed: readonly string[] | 'anyone' | 'signed in',
  input: (school: BusySchool) => InputOf<N> | Promise<InputOf<N>>,
];

const PRINCIPAL = ['principal'];
const CLASS_STAFF = [...PRINCIPAL, 'teacher'];
const ALL_STAFF = [...CLASS_STAFF, 'otherTeacher'];
const FAMILY = [...CLASS_STAFF, 'parent'];
const CLASS = [...FAMILY, 'otherFamily', 'unlinked'];
const MEMBERS = [...CLASS, 'otherTeacher'];
const PARTICIPANTS = ['teacher', 'parent'];
/** For what belongs to no kindergarten. */
const ANY_PRINCIPAL = [...PRINCIPAL, 'foreignPrincipal'];

const here = ({ kindergartenId }) => ({ kindergartenId });
const ofChild = ({ childId }) => ({ childId });
const theChild = s => ({ id: s.childId });
const theClass = s => ({ id: s.classId });
const the =
  (name, fields = {}) =>
  s => ({ id: s[name].id, ...fields });
const fresh =
  (name, fields = {}) =>
  async s => ({ id: (await s.make[name]()).id, ...fields });
const photo = name => s => ({ id: uploadIdOf(s.photos[name]) });
const inTerm = s => ({ frameworkId: s.framework.id, term: TERM });
const sheet = s => ({ id: s.classId, ...inTerm(s) });
const csv = () => ({
  file: { name: 'a.csv', contentType: 'text/csv', bytes: Buffer.from('Domain,Item,Points\nA,B,5') },
});
const levels = [{ indicatorId: 'a', value: 3 }];
const points = { scores: [{ itemId: 'a', value: 3 }] };
const freshAction = async s => (await s.make.inspection()).actionItems[0].id;
const newChild = { name: 'Newcomer', birthDate: '2022-05-05', sex: 'female' } as const;
const newAccount = () => ({ phoneOrEmail: `${randomUUID()}@example.org`, password: PASSWORD });

/** The first case of each operation is its usual call. */
// prettier-ignore
export const CASES: { [N in OperationName]: Case<N>[] } = {
  register: [['anyone', () => ({ displayName: 'New', ...newAccount() })]],
  login: [['anyone', s => ({ phoneOrEmail: s.unlinked.phoneOrEmail, password: PASSWORD })]],
  logout: [['signed in', () => ({})]],
  changePassword: [['signed in', () => ({ currentPassword: PASSWORD, newPassword: PASSWORD })]],
  getMe: [['signed in', () => ({})]],
  updateMe: [['signed in', () => ({ displayName: 'Renamed' })]],
  getUser: [[FAMILY, the('parent')], [[...CLASS_STAFF, 'roleNotHeld'], the('teacher')]],
  createKindergarten: [['signed in', () => ({ name: 'Mine' })]],
  getKindergarten: [[MEMBERS, s => ({ id: s.kindergartenId })]],
  listMemberships: [[ALL_STAFF, here]],
  getMembership: [[FAMILY, s => ({ id: s.parent.membership.id })], [CLASS_STAFF, s => ({ id: s.teacher.membership.id })]],
  updateMembership: [[PRINCIPAL, s => ({ id: s.otherTeacher.membership.id, classIds: [s.maple.id] })]],
  createInvite: [[PRINCIPAL, s => ({ ...here(s), role: 'parent', classId: s.classId, childId: s.childId })]],
  listInvites: [[PRINCIPAL, here]],
  getInvite: [[PRINCIPAL, the('invite')]],
  revokeInvite: [[PRINCIPAL, fresh('invite')]],
  redeemInvite: [['signed in', async s => ({ code: (await s.make.invite()).code })]],
  getHome: [[MEMBERS, here]],

  createClass: [[PRINCIPAL, s => ({ ...here(s), name: 'Robin', ageBand: 'small' })]],
  listClasses: [[MEMBERS, here]],
  getClass: [[CLASS, theClass]],
  updateClass: [[PRINCIPAL, async s => ({ id: (await s.addClass('Wren')).id, name: 'Lark' })]],
  createChild: [[CLASS_STAFF, s => ({ classId: s.classId, ...newChild, photoUrl: s.photos.observation })]],
  listChildren: [[MEMBERS, here], [CLASS, s => ({ classId: s.classId })]],
  getChild: [[FAMILY, theChild]],
  updateChild: [
    [CLASS_STAFF, async s => ({ ...(await fresh('child')(s)), photoUrl: s.photos.observation })],
    [PRINCIPAL, async s => ({ ...(await fresh('child')(s)), classId: s.maple.id })],
    [CLASS_STAFF, s => ({ id: s.childId, sex: 'female' })],
  ],
  updateChildren: [
    [PRINCIPAL, async s => ({ childIds: [(await s.make.child()).id], classId: s.maple.id })],
    [CLASS_STAFF, s => ({ childIds: [s.classmate.id, s.childId], archived: false })],
    [PRINCIPAL, async s => ({ childIds: [s.childId, (await s.addChild(s.maple.id, 'M')).id], archived: false })],
  ],
  countChildRecords: [[PRINCIPAL, theChild]],
  deleteChild: [[PRINCIPAL, fresh('child')]],
  createGuardianship: [
    [CLASS_STAFF, s => ({ childId: s.childId, userId: s.parent.id, relation: 'Father' })],
  ],
  listGuardianships: [[FAMILY, ofChild]],
  getGuardianship: [[FAMILY, the('guardianship')]],
  deleteGuardianship: [[CLASS_STAFF, async s => {
    const link = { childId: (await s.make.child()).id, userId: s.parent.id, relation: 'Father' };
    return { id: (await s.principal.api.createGuardianship(link)).id };
  }]],
  createUpload: [[[...MEMBERS, 'foreignPrincipal'], csv]],
  getUpload: [
    [FAMILY, photo('observation')], [FAMILY, photo('message')], [MEMBERS, photo('resource')],
    [CLASS_STAFF, photo('inspection')], [PRINCIPAL, photo('draftInspection')], [['teacher'], photo('loose')],
  ],

  createFramework: [[PRINCIPAL, s => ({ ...here(s), name: 'F', domains })]],
  listFrameworks: [[MEMBERS, here]],
  getFramework: [[MEMBERS, the('framework')]],
  updateFramework: [[PRINCIPAL, async s => ({ id: (await s.principal.api.createFramework({ ...here(s), name: 'F', domains })).id, name: 'G' })]],
  importFramework: [[ANY_PRINCIPAL, csv]],
  exportFramework: [[MEMBERS, the('framework', { format: 'csv' })]],
  createQualityTemplate: [[PRINCIPAL, s => ({ ...here(s), name: 'T', kind: 'selfcheck', dimensions })]],
  listQualityTemplates: [[ALL_STAFF, here]],
  getQualityTemplate: [[ALL_STAFF, the('inspectionTemplate')]],
  updateQualityTemplate: [[PRINCIPAL, async s => ({ id: (await s.principal.api.createQualityTemplate({ ...here(s), name: 'T', kind: 'selfcheck', dimensions })).id, name: 'U' })]],
  importQualityTemplate: [[ANY_PRINCIPAL, csv]],
  exportQualityTemplate: [[ALL_STAFF, the('inspectionTemplate', { format: 'csv' })]],
  createTerm: [[PRINCIPAL, s => ({ ...here(s), name: randomUUID(), startsOn: '2020-01-01' })]],
  listTerms: [[MEMBERS, here]],
  getTerm: [[MEMBERS, s => ({ id: s.report.termId })]],
  updateTerm: [[PRINCIPAL, fresh('term', { endsOn: '2020-06-01' })]],
  deleteTerm: [[PRINCIPAL, fresh('term')]],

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
  createAssignment: [[PRINCIPAL, s => ({ templateId: s.selfCheckTemplate.id, classIds: [s.classId], firstDueOn: '2030-01-07', repeat: 'weekly' })]],
  listAssignments: [[PRINCIPAL, here]],
  getAssignment: [[PRINCIPAL, the('assignment')]],
  updateAssignment: [[PRINCIPAL, fresh('assignment', { endsOn: '2031-01-01' })]],
  getPunctuality: [[ALL_STAFF, here]],
  getQualityDashboard: [[PRINCIPAL, s => ({ ...here(s), templateId: s.inspectionTemplate.id, trendClassId: s.classId })]],
  exportQualityDashboard: [[PRINCIPAL, s => ({ ...here(s), templateId: s.inspectionTemplate.id, format: 'csv' })]],

  createObservation: [[FAMILY, s => ({ ...ofChild(s), text: 'Hopped', observedOn: '2025-01-07', photoUrls: [s.photos.observation] })]],
  listObservations: [[FAMILY, ofChild]],
  getObservation: [[FAMILY, the('observation')]],
  deleteObservation: [[['teacher'], fresh('observation')]],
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
  deleteMessage: [[['teacher'], fresh('message')]],
  createNotice: [
    [CLASS_STAFF, s => ({ ...here(s), classId: s.classId, title: 'Trip', body: 'Monday' })],
    [PRINCIPAL, s => ({ ...here(s), title: 'Closed', body: 'Friday' })],
  ],
  listNotices: [[MEMBERS, here]],
  getNotice: [[CLASS, the('notice')]],
  markNoticeRead: [[CLASS, the('notice')]],
  listNoticeNonReaders: [[CLASS_STAFF, the('notice')]],
  createResource: [[ALL_STAFF, s => ({ ...here(s), title: 'R', category: 'C', body: '<p>B</p>', fileUrl: s.photos.resource })]],
  listResources: [[MEMBERS, here]],
  listResourceCategories: [[MEMBERS, here]],
  getResource: [[MEMBERS, the('resource')]],
  updateResource: [[CLASS_STAFF, async s => ({ ...(await fresh('resource')(s)), fileUrl: s.photos.resource })]],
  deleteResource: [[CLASS_STAFF, fresh('resource')]],
};

/** Every case in one list, each with a rightful caller if there is one. */
export const allCases = Object.entries<Case[]>(CASES).flatMap(([name, cases]) =>
  cases.map(([allowed, input], index) => ({
    name: name as OperationName,
    title: index === 0 ? name : `${name}, case ${index + 1}`,
    allowed,
    input,
    rightful: async (school: BusySchool) =>
      typeof allowed === 'string' ? school.signUp() : school[allowed[0]],
  }))
);
