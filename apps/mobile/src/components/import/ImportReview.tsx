import type { ReactNode } from 'react';

import { LoadingRows } from '@/components/common/LoadingRows';
import { Chip, ChipRow, Titled } from '@/components/ui';
import type { ImportTable } from '@sprout/core';

import { BadLines } from './BadLines';
import { ColumnChoice } from './ColumnChoice';
import { ImportQuestion } from './ImportQuestion';
import { LeftOut } from './LeftOut';
import type { FileImport } from './useImport';

interface ImportReviewProps {
  file: FileImport<unknown>;
  /** What a column can hold, with the name of each. */
  roles: Record<string, string>;
  /** What the file gives, in brief. */
  children: ReactNode;
}

/** How a chosen file was understood, and whatever the user is asked or may change about that. */
export const ImportReview = ({ file, roles, children }: ImportReviewProps) => {
  const { reading, error, choices } = file;
  if (!reading) return error ? <BadLines {...{ file, error }} /> : <LoadingRows />;
  const { sheets, tables } = reading;
  const asking = reading.versions.length > 0 || error?.details?.needs !== undefined;
  const titleOf = (table: ImportTable): string => {
    const names = sheets.filter(({ id }) => table.sheets.includes(id)).map(({ name }) => name);
    return tables.length > 1 ? `Columns in ${names.join(', ')}` : 'Columns';
  };

  return (
    <>
      <ImportQuestion {...{ file, reading }} />
      {!asking && (error ? <BadLines {...{ file, error }} /> : children)}
      {sheets.length > 1 && reading.versions.length === 0 && (
        <Titled title="Sheets that are read">
          <ChipRow>
            {sheets.map(({ id, name, read }) => (
              <Chip
                key={id}
                title={name ?? ''}
                selected={read}
                icon={read ? 'checkmark' : undefined}
                onPress={() => file.choose({ sheets: { ...choices.sheets, [id]: !read } })}
              />
            ))}
          </ChipRow>
        </Titled>
      )}
      {tables.map(table => (
        <ColumnChoice key={table.id} {...{ file, table, roles }} title={titleOf(table)} />
      ))}
      <LeftOut {...{ file, reading }} />
    </>
  );
};
