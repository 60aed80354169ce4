import { can } from './caller';
import { needs, type ReadRules } from './read-rule';

export const qualityRules: ReadRules<
  'areas' | 'places' | 'assignments' | 'qualityRecords' | 'actionItems'
> = {
  areas: ['area', needs('quality.read')],
  places: ['class or area', needs('quality.read')],
  assignments: ['assignment', needs('quality.manage')],
  qualityRecords: [
    'record',
    // A visit that is being corrected stays readable, as it was submitted.
    (caller, { kind, status, beforeCorrection, scope }) =>
      can(
        caller,
        kind === 'inspection' && status === 'draft' && beforeCorrection === null
          ? 'inspection.write'
          : 'quality.read',
        scope
      ),
  ],
  actionItems: ['action item', needs('quality.read')],
};
