import { Badge, Disclosure, ListRow, RowGroup, Text, Titled } from '@/components/ui';
import { AGE_BAND_LABELS } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';
import { countOf, dotted } from '@/utils/wording';
import { type Child, childLabels, nextClassUnder, type RolloverPlan } from '@sprout/core';

import { arrivalsOf, type Plans } from './plan';

interface NextYearProps {
  plans: Plans;
  rollover: RolloverPlan;
  present: Child[];
}

/** Where every present child will be. */
export const NextYear = ({ plans, rollover, present }: NextYearProps) => {
  const { nameOf } = useClasses();
  const arrivals = arrivalsOf(rollover, present);
  const nextClassOf = nextClassUnder(rollover);
  const leavers = present.filter(child => nextClassOf(child) === null);

  const row = (classId: string | null, title: string, band?: string) => {
    const from = [...(arrivals.get(classId) ?? [])];
    const total = from.reduce((sum, [, count]) => sum + count, 0);
    const sources = from.map(([id, count]) =>
      id === classId ? `${count} staying` : `${count} from ${nameOf(id)}`
    );
    return (
      <ListRow
        key={classId}
        title={title}
        subtitle={dotted(
          band,
          ...sources,
          total === 0 && classId !== null && 'Empty, for new children'
        )}
        trailing={
          <Badge
            text={countOf(total, 'child', 'children')}
            tone={classId && from.length > 1 ? 'mid' : 'neutral'}
          />
        }
      />
    );
  };

  return (
    <Titled title="Next year">
      <RowGroup>
        {Object.entries(plans).map(([id, { name, ageBand }]) =>
          row(id, name, AGE_BAND_LABELS[ageBand])
        )}
        {row(null, 'Leaving')}
      </RowGroup>
      {leavers.length > 0 && (
        <Disclosure summary="Who leaves" className="px-1">
          <Text className="px-1">{leavers.map(childLabels(leavers)).join(', ')}</Text>
        </Disclosure>
      )}
    </Titled>
  );
};
