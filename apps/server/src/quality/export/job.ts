import type { FileData, QualityDashboard } from '@sprout/core';

import { recordsSheet, type ExportedRecord } from './records-sheet';
import { screenSheets } from './screen-sheets';
import { fromJson, type Json } from '../../db/tables/common';
import { exportTable, type TableExport } from '../../files/export-table';
import type { TemplateVersion } from '../templates';

interface QualityExportInput extends Pick<TableExport, 'title' | 'format'> {
  dashboard: QualityDashboard;
  pages: Json<ExportedRecord[]>[];
  versions: TemplateVersion[];
}

export function qualityExport({
  dashboard,
  pages,
  versions,
  ...file
}: QualityExportInput): Promise<FileData> {
  const records = pages.flatMap(page => fromJson(page));
  return exportTable({
    ...file,
    sheets: [recordsSheet(records, versions, dashboard.templates), ...screenSheets(dashboard)],
  });
}
