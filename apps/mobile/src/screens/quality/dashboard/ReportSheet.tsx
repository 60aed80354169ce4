import { useState } from 'react';

import { Button, CheckRow, ChipRow, ListRow, RowGroup, Sheet, Text, Titled } from '@/components/ui';
import { useDownload } from '@/hooks/useDownload';
import { useMembership } from '@/store/session';
import { countOf } from '@/utils/wording';

import { ExportProgress } from './ExportProgress';
import type { QualityOverview } from './useDashboard';
import { PeriodChip } from '../parts/PeriodChip';

interface ReportSheetProps {
  view: QualityOverview;
  onClose: () => void;
}

const FORMATS = [
  { format: 'xlsx', title: 'Excel workbook (XLSX)', icon: 'grid-outline' },
  { format: 'csv', title: 'Plain table (CSV)', icon: 'document-text-outline' },
] as const;

export const ReportSheet = ({ view: { template, period }, onClose }: ReportSheetProps) => {
  const scope = { kindergartenId: useMembership().kindergartenId, ...period.range };
  const report = useDownload('getQualityReportPdf');
  const records = useDownload('exportQualityDashboard');
  const [withProof, setWithProof] = useState(true);

  return (
    <Sheet visible title="Report and exports" onClose={onClose}>
      <ChipRow>
        <PeriodChip period={period} />
      </ChipRow>
      <Titled title="Self-evaluation report">
        <Text color="muted">
          Visits, self-checks, scores, and what became of each finding, over every checklist. For a
          staff meeting or an inspector.
        </Text>
        <RowGroup>
          <CheckRow
            title="With photos and notes"
            subtitle="They may show or name a child"
            checked={withProof}
            onChange={setWithProof}
          />
        </RowGroup>
        <Button
          title="Make the PDF"
          loading={report.busy}
          onPress={() => void report.run({ ...scope, withoutPhotosAndNotes: !withProof })}
        />
      </Titled>
      {!!template?.records && (
        <Titled title={`${template.name}: ${countOf(template.records, 'record')}`}>
          {records.busy ? (
            <ExportProgress total={template.records} />
          ) : (
            <RowGroup>
              {FORMATS.map(({ format, ...row }) => (
                <ListRow
                  key={format}
                  {...row}
                  onPress={() => void records.run({ ...scope, templateId: template.id, format })}
                />
              ))}
            </RowGroup>
          )}
        </Titled>
      )}
    </Sheet>
  );
};
