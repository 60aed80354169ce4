import { Button, InlineMessage, ListRow } from '@/components/ui';
import { isUnreachable, failureText } from '@/utils/failure';
import { countOf } from '@/utils/wording';
import type { ApiError } from '@sprout/core';

import { SomeRows } from './SomeRows';
import type { FileImport } from './useImport';
import { placeText } from './wording';

interface BadLinesProps {
  file: FileImport<unknown>;
  error: ApiError;
}

/** Why a file was refused. */
export const BadLines = ({ file: { choices, choose, reading, busy }, error }: BadLinesProps) => {
  const { problems = [] } = error.details ?? {};
  if (problems.length === 0) {
    const passing = isUnreachable(error) || error.status >= 500;
    const retry = (
      <Button title="Try again" variant="plain" compact loading={busy} onPress={() => choose({})} />
    );
    return <InlineMessage text={failureText(error)} action={passing && retry} />;
  }
  const lines = new Set(problems.map(problem => problem.key ?? problem.line));

  return (
    <>
      <InlineMessage
        text={`Nothing was imported. Fix ${countOf(lines.size, 'line')} and choose the file again.`}
      />
      <SomeRows
        items={problems}
        renderRow={({ key, message, ...place }, index) => (
          <ListRow
            key={index}
            title={placeText(place, reading)}
            subtitle={`${message}.`}
            actions={
              key && (
                <Button
                  title="Leave out"
                  label={`Leave out ${placeText(place, reading)}`}
                  variant="plain"
                  compact
                  className="mx-2"
                  onPress={() => choose({ rows: { ...choices.rows, [key]: false } })}
                />
              )
            }
          />
        )}
      />
    </>
  );
};
