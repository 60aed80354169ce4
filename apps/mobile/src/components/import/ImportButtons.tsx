import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui';

import type { FileImport } from './useImport';

interface ImportButtonsProps {
  file: FileImport<unknown>;
  /** The button that takes the preview. */
  children: ReactNode;
}

/** The foot of an import: the way to a file, and the next step with it. */
export const ImportButtons = ({ file, children }: ImportButtonsProps) => {
  const { fileName, preview, reading, error, busy, choices } = file;
  const guessed =
    error?.details?.needs === 'columns' && reading?.versions.length === 0
      ? reading.tables
      : undefined;
  const confirmColumns = () => {
    const columns =
      guessed?.map(({ id, columns: own }) => [id, own.map(column => column.role)]) ?? [];
    return file.choose({ columns: { ...choices.columns, ...Object.fromEntries(columns) } });
  };

  return (
    <ButtonRow>
      <Button
        title={fileName ? 'Choose another' : 'Choose a file'}
        variant={reading ? 'secondary' : 'primary'}
        onPress={file.chooseFile}
      />
      {guessed && <Button title="Read it this way" loading={busy} onPress={confirmColumns} />}
      {preview !== undefined && children}
    </ButtonRow>
  );
};
