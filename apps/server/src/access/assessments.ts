import { can } from './caller';
import { needs, type ReadRules } from './read-rule';

export const assessmentRules: ReadRules<'assessments' | 'reports'> = {
  assessments: [
    'assessment',
    (caller, { status, scope }) =>
      can(caller, status === 'draft' ? 'assessment.write' : 'child.read', scope),
  ],
  reports: ['report', needs('child.read')],
};
