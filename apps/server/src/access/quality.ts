import { can } from './caller';
import { needs, type ReadRules } from './read-rule';

export const qualityRules: ReadRules<'assignments' | 'qualityRecords' | 'actionItems'> = {
  assignments: ['assignment', needs('quality.manage')],
  qualityRecords: [
    'record',
    (caller, { kind, status, scope }) =>
      can(
        caller,
        kind === 'inspection' && status === 'draft' ? 'inspection.write' : 'quality.read',
        scope
      ),
  ],
  actionItems: ['action item', needs('quality.read')],
};
