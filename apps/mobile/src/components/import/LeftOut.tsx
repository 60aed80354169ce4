import { Button, ListRow, Titled } from '@/components/ui';
import type { Reading, Skipped } from '@sprout/core';

import { SomeRows } from './SomeRows';
import type { FileImport } from './useImport';
import { placeText } from './wording';

interface LeftOutProps {
  file: FileImport<unknown>;
  reading: Reading;
}

/** Every sheet and row that held something and was not read, with a way to put it back. */
export const LeftOut = ({ file: { choices, choose }, reading }: LeftOutProps) => {
  const putBack = ({ key, line }: Skipped) =>
    choose(
      line === null
        ? { sheets: { ...choices.sheets, [key]: true } }
        : { rows: { ...choices.rows, [key]: true } }
    );
  const returned = Object.entries(choices.rows ?? {}).filter(([, isRead]) => isRead).length;
  if (reading.skipped.length + returned === 0) return null;

  const undo = () =>
    choose({
      rows: Object.fromEntries(Object.entries(choices.rows ?? {}).filter(([, isRead]) => !isRead)),
    });

  return (
    <Titled
      title={`Left out (${reading.skipped.length})`}
      action={
        returned > 0 && (
          <Button title={`Undo ${returned} put back`} variant="plain" compact onPress={undo} />
        )
      }
    >
      <SomeRows
        items={reading.skipped}
        renderRow={skipped => (
          <ListRow
            key={skipped.key}
            title={placeText(skipped, reading)}
            subtitle={`${skipped.reason}: ${skipped.text}`}
            actions={
              <Button
                title="Put back"
                label={`Put back ${placeText(skipped, reading)}`}
                variant="plain"
                compact
                className="mx-2"
                onPress={() => putBack(skipped)}
              />
            }
          />
        )}
      />
    </Titled>
  );
};
