import { useState } from 'react';

import { Button, ListRow, RowGroup, Sheet } from '@/components/ui';
import { useDownload } from '@/hooks/useDownload';
import type { InputOf } from '@sprout/core';

interface ExportButtonProps {
  input: InputOf<'getAssessmentSummary'>;
  /** Tells several of these buttons apart. */
  subject?: string;
}

const FORMATS = [
  {
    value: 'xlsx',
    label: 'Excel workbook (XLSX)',
    hint: 'A row per child, class means and spread',
  },
  { value: 'csv', label: 'CSV file', hint: 'A row per child' },
] as const;

export const ExportButton = ({ input, subject }: ExportButtonProps) => {
  const [choosing, setChoosing] = useState(false);
  const download = useDownload('exportAssessmentSummary');

  return (
    <>
      <Button
        title="Export"
        label={subject && `Export: ${subject}`}
        variant="plain"
        compact
        loading={download.busy}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title="Export" onClose={() => setChoosing(false)}>
        <RowGroup>
          {FORMATS.map(({ value: format, label, hint }) => (
            <ListRow
              key={format}
              icon="share-outline"
              title={label}
              subtitle={hint}
              onPress={() => void download.run({ ...input, format }).then(() => setChoosing(false))}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};
