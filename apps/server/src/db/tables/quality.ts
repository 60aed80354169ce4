import type { QualityRecord, TemplateKind } from '@sprout/core';

export interface QualityTables {
  assignments: { id: string; kindergartenId: string; createdBy: string; seq: number };
  qualityRecords: {
    id: string;
    kindergartenId: string;
    classId: string;
    templateId: string;
    kind: TemplateKind;
    status: QualityRecord['status'];
    createdBy: string;
  };
  actionItems: { id: string; kindergartenId: string; classId: string; recordId: string };
}

export const QUALITY_TABLES = ['assignments', 'qualityRecords', 'actionItems'] as const;
