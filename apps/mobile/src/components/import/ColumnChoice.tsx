import { View } from 'react-native';

import { ListRow, RowGroup, SelectChip, Text, Titled } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { dotted } from '@/utils/wording';
import type { ImportTable } from '@sprout/core';

import type { FileImport } from './useImport';
import { columnLetters } from './wording';

interface ColumnChoiceProps {
  file: FileImport<unknown>;
  table: ImportTable;
  title: string;
  /** What a column can hold, with the name of each. */
  roles: Record<string, string>;
}

const UNUSED = 'unused';
/** Yes and No are two columns with one meaning. */
const SHARED_ROLE = 'yesNo';

/** Which column was taken for what. Each can be changed, and so can the row of headings. */
export const ColumnChoice = ({
  file: { choices, choose },
  table,
  title,
  roles,
}: ColumnChoiceProps) => {
  const chosen = choices.columns?.[table.id] ?? table.columns.map(column => column.role);

  const assign = (index: number, role: string) => {
    const others = chosen.map(old => (old === role && role !== SHARED_ROLE ? null : old));
    others[index] = role === UNUSED ? null : role;
    void choose({ columns: { ...choices.columns, [table.id]: others } });
  };
  const moveHeader = (line: string) => {
    const lines = Object.fromEntries(table.sheets.map(id => [id, Number(line)]));
    const { [table.id]: _former, ...columns } = choices.columns ?? {};
    void choose({ headerLines: { ...choices.headerLines, ...lines }, columns });
  };

  return (
    <Titled title={title}>
      <RowGroup>
        {table.columns.map(({ heading, samples, reason }, index) => {
          const name = heading || `Column ${columnLetters(index)}`;
          return (
            (heading !== '' || samples.length > 0) && (
              <ListRow
                key={index}
                title={name}
                subtitle={dotted(reason, ...samples)}
                subtitleLines={2}
                actions={
                  <View className="mx-2">
                    <SelectChip
                      label={`What “${name}” holds`}
                      options={choicesOf<string>({ ...roles, [UNUSED]: 'Not used' })}
                      value={chosen[index] ?? UNUSED}
                      selected={Boolean(chosen[index])}
                      onChange={role => assign(index, role)}
                    />
                  </View>
                }
              />
            )
          );
        })}
      </RowGroup>
      <View className="flex-row flex-wrap items-center gap-x-2 px-1">
        <Text variant="caption">The headings are on</Text>
        <SelectChip
          label="Headings"
          options={[
            ...table.firstLines.map(({ line, text }) => ({
              value: String(line),
              label: `Line ${line}`,
              hint: text,
            })),
            { value: '0', label: 'No line', hint: 'The list has no headings' },
          ]}
          value={String(table.headerLine)}
          onChange={moveHeader}
        />
      </View>
    </Titled>
  );
};
