import { Card, Disclosure, Text } from '@/components/ui';
import { frameworkNote, type TrendTable } from '@sprout/core';

import { TermChart } from './TermChart';

interface EarlierFrameworksProps {
  present: TrendTable;
  earlier: readonly TrendTable[];
}

/** Each has a chart of its own, folded away, so that a fresh start is never drawn as a fall. */
export const EarlierFrameworks = ({ present, earlier }: EarlierFrameworksProps) =>
  earlier.length > 0 && (
    <Card
      className={present.terms.length > 1 ? 'py-1' : 'pb-1'}
      title={present.terms.length > 1 ? undefined : 'A new stage'}
    >
      {present.terms.length === 1 && <Text>{frameworkNote(present)}</Text>}
      {earlier.map(table => (
        <Disclosure key={table.frameworkId} summary={`Earlier terms, on ${table.frameworkName}`}>
          <TermChart table={table} />
        </Disclosure>
      ))}
    </Card>
  );
