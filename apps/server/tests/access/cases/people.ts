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
  theClass,
  the,
  fresh,
  newChild,
  type Cases,
} from './common';

const withSlip = input => async s => {
  await s.principal.api.createInvite({
    ...here(s),
    role: 'parent',
    childId: (await s.make.child()).id,
  });
  return input(s);
};

// prettier-ignore
export const peopleCases: Cases = {
  getMe: [['signed in', () => ({})]],
  updateMe: [['signed in', () => ({ displayName: 'Renamed' })]],
  getUser: [[FAMILY, the('parent')], [[...CLASS_STAFF, 'roleNotHeld'], the('teacher')]],
  createKindergarten: [['signed in', () => ({ name: 'Mine' })]],
  getKindergarten: [[MEMBERS, s => ({ id: s.kindergartenId })]],
  updateKindergarten: [[PRINCIPAL, s => ({ id: s.kindergartenId, reviewReports: false })]],
  listMemberships: [[ALL_STAFF, here]],
  getMembership: [[FAMILY, s => ({ id: s.parent.membership.id })], [CLASS_STAFF, s => ({ id: s.teacher.membership.id })]],
  updateMembership: [[PRINCIPAL, s => ({ id: s.otherTeacher.membership.id, classIds: [s.maple.id] })]],
  createInvite: [[PRINCIPAL, s => ({ ...here(s), role: 'parent', classId: s.classId, childId: s.childId })]],
  listInvites: [[PRINCIPAL, here]],
  getInvite: [[PRINCIPAL, fresh('invite')]],
  revokeInvite: [[PRINCIPAL, fresh('invite')]],
  previewInvite: [['signed in', async s => ({ code: (await s.make.invite()).code })]],
  createClassSlips: [[PRINCIPAL, theClass]],
  getClassSlipsPdf: [[PRINCIPAL, withSlip(theClass)]],
  createKindergartenSlips: [[PRINCIPAL, s => ({ id: s.kindergartenId })]],
  getKindergartenSlipsPdf: [[PRINCIPAL, withSlip(s => ({ id: s.kindergartenId }))]],
  listRemovals: [['signed in', () => ({})]],
  redeemInvite: [['signed in', async s => ({ code: (await s.make.invite()).code })]],
  createClass: [[PRINCIPAL, s => ({ ...here(s), name: 'Robin', ageBand: 'small' })]],
  listClasses: [[MEMBERS, here]],
  getClass: [[CLASS, theClass]],
  updateClass: [[PRINCIPAL, async s => ({ id: (await s.addClass('Wren')).id, name: 'Lark' })]],
  createChild: [[CLASS_STAFF, s => ({ classId: s.classId, ...newChild, photoUrl: s.photos.observation })]],
  createChildren: [[PRINCIPAL, s => ({ ...here(s), children: [{ classId: s.classId, ...newChild }] })]],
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
  updateGuardianship: [[FAMILY, the('guardianship', { relation: 'Father' })]],
  deleteGuardianship: [[CLASS_STAFF, async s => {
    const link = { childId: (await s.make.child()).id, userId: s.parent.id, relation: 'Father' };
    return { id: (await s.principal.api.createGuardianship(link)).id };
  }]],
};
