import { useState } from 'react';

import { Button, CheckRow, Field, InlineMessage, RowGroup } from '@/components/ui';
import { longDay } from '@/utils/dates';
import { type DateOrder, formRules, type Reading } from '@sprout/core';

import type { FileImport } from './useImport';

interface ImportQuestionProps {
  file: FileImport<unknown>;
  reading: Reading;
}

const ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

const Versions = ({
  file: { choices, choose },
  reading: { versions, sheets },
}: ImportQuestionProps) => {
  const readOnly = (ids: number[]) =>
    choose({
      sheets: {
        ...choices.sheets,
        ...Object.fromEntries(versions.map(id => [id, ids.includes(id)])),
      },
    });

  return (
    <>
      <InlineMessage
        tone="mid"
        text="These sheets look like versions of one list. Which should be read?"
      />
      <RowGroup role="radiogroup" aria-label="Sheet to read">
        {sheets
          .filter(({ id }) => versions.includes(id))
          .map(({ id, name }) => (
            <CheckRow
              key={id}
              radio
              title={name ?? ''}
              checked={false}
              onChange={() => readOnly([id])}
            />
          ))}
        <CheckRow radio title="All of them" checked={false} onChange={() => readOnly(versions)} />
      </RowGroup>
    </>
  );
};

const Maximum = ({ file }: ImportQuestionProps) => {
  const [typed, setTyped] = useState('5');
  const parsed = formRules.maxScore.safeParse(Number(typed.normalize('NFKC')));
  const use = () => parsed.success && file.choose({ maxScore: parsed.data });

  return (
    <>
      <InlineMessage
        tone="mid"
        text="The file gives no maximum score. Choose one for every item."
      />
      <Field
        label="Maximum score"
        hint="With 1, an item is answered No or Yes."
        error={parsed.error?.issues[0]?.message}
        value={typed}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={setTyped}
        onSubmitEditing={use}
      />
      <Button title="Use this maximum" loading={file.busy} onPress={use} />
    </>
  );
};

/** An earlier answer, which can be taken back. */
const Answered = ({ file: { choices, choose } }: Pick<ImportQuestionProps, 'file'>) => {
  const { dateOrder, maxScore } = choices;
  const text = dateOrder
    ? `Dates are read ${ORDER_LABELS[dateOrder].toLowerCase()}.`
    : maxScore && `An item without a maximum gets ${maxScore}.`;
  const askAgain = () => choose({ dateOrder: undefined, maxScore: undefined });

  return (
    <InlineMessage
      tone="neutral"
      text={text || undefined}
      action={<Button title="Change" variant="plain" compact onPress={askAgain} />}
    />
  );
};

/** What the user must say before the file can be read, if anything. */
export const ImportQuestion = ({ file, reading }: ImportQuestionProps) => {
  const { needs, problems, dateExample } = file.error?.details ?? {};
  if (reading.versions.length > 0) return <Versions {...{ file, reading }} />;
  if (needs === 'maxScore') return <Maximum {...{ file, reading }} />;
  if (needs === 'columns') {
    return (
      <InlineMessage tone="mid" text={`${problems?.[0]?.message}. Check what each column holds.`} />
    );
  }
  if (!dateExample) return <Answered file={file} />;

  return (
    <>
      <InlineMessage tone="mid" text={file.error?.message} />
      <RowGroup role="radiogroup" aria-label="Order of the dates">
        {dateExample.days.map(({ order, day }) => (
          <CheckRow
            key={order}
            radio
            title={ORDER_LABELS[order]}
            subtitle={`${dateExample.text} is ${longDay(day)}`}
            checked={false}
            onChange={() => file.choose({ dateOrder: order })}
          />
        ))}
      </RowGroup>
    </>
  );
};
