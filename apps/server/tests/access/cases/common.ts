import { randomUUID } from 'node:crypto';

import { uploadIdOf, type InputOf, type OperationName } from '@sprout/core';

import { PASSWORD } from '../../support';
import { TERM, type BusySchool } from '../../support/busy-school';

/** A valid call, and who may make it. Everybody else must be refused. */
export type Case<N extends OperationName = OperationName> = [
  allowed: readonly string[] | 'anyone' | 'signed in',
  input: (school: BusySchool) => InputOf<N> | Promise<InputOf<N>>,
];

export const PRINCIPAL = ['principal'];
export const CLASS_STAFF = [...PRINCIPAL, 'teacher'];
export const ALL_STAFF = [...CLASS_STAFF, 'otherTeacher'];
export const FAMILY = [...CLASS_STAFF, 'parent'];
export const CLASS = [...FAMILY, 'otherFamily', 'unlinked'];
export const MEMBERS = [...CLASS, 'otherTeacher'];
export const PARTICIPANTS = ['teacher', 'parent'];
/** For what belongs to no kindergarten. */
export const ANY_PRINCIPAL = [...PRINCIPAL, 'foreignPrincipal'];

export const here = ({ kindergartenId }) => ({ kindergartenId });
export const ofChild = ({ childId }) => ({ childId });
export const theChild = s => ({ id: s.childId });
export const theClass = s => ({ id: s.classId });
export const the =
  (name, fields = {}) =>
  s => ({ id: s[name].id, ...fields });
export const fresh =
  (name, fields = {}) =>
  async s => ({ id: (await s.make[name]()).id, ...fields });
export const photo = name => s => ({ id: uploadIdOf(s.photos[name]) });
export const inTerm = s => ({ frameworkId: s.framework.id, term: TERM });
export const sheet = s => ({ id: s.classId, ...inTerm(s) });
export const csv = () => ({
  file: { name: 'a.csv', contentType: 'text/csv', bytes: Buffer.from('Domain,Item,Points\nA,B,5') },
});
export const levels = [{ indicatorId: 'a', value: 3 }];
export const points = { scores: [{ itemId: 'a', value: 3 }] };
export const freshAction = async s => (await s.make.inspection()).actionItems[0].id;
export const newChild = { name: 'Newcomer', birthDate: '2022-05-05', sex: 'female' } as const;
export const newAccount = () => ({
  phoneOrEmail: `${randomUUID()}@example.org`,
  password: PASSWORD,
});

export type Cases = { [N in OperationName]?: Case<N>[] };
