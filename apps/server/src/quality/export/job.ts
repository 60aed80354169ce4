import type { FileData, QualityDashboard } from '@sprout/core';

import type { ExportedRecords } from './read-records';
import { recordsSheet, type ExportedRecord } from './records-sheet';
import { screenSheets } from './screen-sheets';
import { fromJson } from '../../db/tables/common';
import { exportTable, type TableExport } from '../../files/export-table';

interface QualityExportInput extends ExportedRecords, Pick<TableExport, 'title' | 'format'> {
  dashboard: QualityDashboard;
}

function* unpacked(pages: ExportedRecords['pages']): Generator<ExportedRecord> {
  for (const page of pages) yield* fromJson(page);
}

export function qualityExport({
  dashboard,
  pages,
  versions,
  ...file
}: QualityExportInput): Promise<FileData> {
  const records = unpacked(pages);
  return exportTable({
    ...file,
    sheets: [recordsSheet(records, versions, dashboard.templates), ...screenSheets(dashboard)],
  });
}
