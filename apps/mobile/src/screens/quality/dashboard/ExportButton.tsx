import { useState } from 'react';

import { IconButton, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useDownload } from '@/hooks/useDownload';
import { useMembership } from '@/store/session';
import { countOf, dotted } from '@/utils/wording';

import type { QualityOverview } from './useDashboard';

interface ExportButtonProps {
  view: QualityOverview;
}

const FORMATS = [
  { format: 'xlsx', title: 'Excel workbook (XLSX)', icon: 'grid-outline' },
  { format: 'csv', title: 'Plain table (CSV)', icon: 'document-text-outline' },
] as const;

export const ExportButton = ({ view: { template, period } }: ExportButtonProps) => {
  const { kindergartenId } = useMembership();
  const download = useDownload('exportQualityDashboard');
  const [open, setOpen] = useState(false);
  if (!template?.records) return null;
  const { options, value } = period.picker;

  const exportAs = async (format: 'xlsx' | 'csv') => {
    await download.run({ kindergartenId, templateId: template.id, ...period.range, format });
    setOpen(false);
  };

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Export"
        className="ml-auto"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Export" onClose={() => setOpen(false)}>
        <Text color="muted" role="status">
          {download.busy
            ? 'Preparing the file…'
            : dotted(
                template.name,
                options.find(option => option.value === value)?.label,
                countOf(template.records, 'record')
              )}
        </Text>
        <RowGroup>
          {FORMATS.map(({ format, ...row }) => (
            <ListRow
              key={format}
              {...row}
              onPress={download.busy ? undefined : () => void exportAs(format)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};
