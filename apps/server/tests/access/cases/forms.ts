import { randomUUID } from 'node:crypto';

import {
  PRINCIPAL,
  ALL_STAFF,
  MEMBERS,
  ANY_PRINCIPAL,
  here,
  the,
  fresh,
  csv,
  type Cases,
} from './common';
import { dimensions, domains } from '../../support/busy-school';

// prettier-ignore
export const formsCases: Cases = {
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
  getQualityTemplateUse: [[PRINCIPAL, the('inspectionTemplate')]],
  getStarterAdditions: [[PRINCIPAL, here]],
  createTerm: [[PRINCIPAL, s => ({ ...here(s), name: randomUUID(), startsOn: '2020-01-01' })]],
  listTerms: [[MEMBERS, here]],
  getTerm: [[MEMBERS, s => ({ id: s.report.termId })]],
  updateTerm: [[PRINCIPAL, fresh('term', { endsOn: '2020-06-01' })]],
  getTermUse: [[PRINCIPAL, s => ({ id: s.report.termId })]],
  deleteTerm: [[PRINCIPAL, fresh('term')]],
  importChildren: [[PRINCIPAL, s => ({ ...here(s), file: { ...csv().file, bytes: Buffer.from('Name,Born\nAda,2022-03-01') } })]],
  exportChildren: [[PRINCIPAL, s => ({ ...here(s), format: 'csv' })]],
  rollOver: [[PRINCIPAL, s => ({ id: s.kindergartenId, rolloverId: randomUUID(), moves: [{ classId: s.classId, toClassId: s.classId }], stay: [s.childId], classes: [{ id: s.classId }] })]],
  getLastRollover: [[PRINCIPAL, s => ({ id: s.kindergartenId })]],
};
