import { SomeRows } from '@/components/import/SomeRows';
import { leftOutText, placeText } from '@/components/import/wording';
import { Disclosure, InlineMessage, ListRow, Titled } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useClasses } from '@/hooks/useClasses';
import { useMembership } from '@/store/session';
import { countOf, dotted } from '@/utils/wording';
import type { OutputOf, RosterRow } from '@sprout/core';

import { isNewChild } from './intakes';

interface RosterSummaryProps {
  preview: OutputOf<'importChildren'>;
}

const Known = ({ rows }: { rows: RosterRow[] }) => {
  const { kindergartenId } = useMembership();
  const { nameOf } = useClasses();
  const present = useWholeList('listChildren', { kindergartenId }).data;
  const whereIs = ({ childId }: RosterRow): string | undefined => {
    const child = present?.find(({ id }) => id === childId);
    if (child) return `Stays in ${nameOf(child.classId)}`;
    return present && 'Has left, and is not brought back. Restore them in their class.';
  };

  return (
    <SomeRows
      items={rows}
      renderRow={row => <ListRow key={row.childId} title={row.name} subtitle={whereIs(row)} />}
    />
  );
};

/** Accounts for every row: those to add, those already there, and those that cannot go in. */
export const RosterSummary = ({ preview }: RosterSummaryProps) => {
  const { rows } = preview;
  const bad = rows.filter(row => row.problem);
  const known = rows.filter(row => !row.problem && row.childId);

  return (
    <>
      <InlineMessage
        tone={bad.length > 0 ? 'mid' : 'high'}
        text={dotted(
          `${countOf(rows.filter(isNewChild).length, 'child', 'children')} to add`,
          known.length > 0 && `${known.length} already on the roster`,
          bad.length > 0 && `${countOf(bad.length, 'row')} cannot go in`,
          leftOutText(preview)
        )}
      />
      {bad.length > 0 && (
        <Titled title="Cannot go in">
          <SomeRows
            items={bad}
            renderRow={(row, index) => (
              <ListRow
                key={index}
                title={dotted(placeText(row, preview), row.name)}
                subtitle={`${row.problem}.`}
              />
            )}
          />
        </Titled>
      )}
      {known.length > 0 && (
        <Disclosure summary="Who is already on the roster">
          <Known rows={known} />
        </Disclosure>
      )}
    </>
  );
};
