import { useNavigation } from '@react-navigation/native';

import { Titled } from '@/components/ui';
import type { QualityDashboard } from '@sprout/core';

import { FewRows } from '../parts/FewRows';
import { gapOf, GapRow } from '../parts/GapRow';
import type { DateRange } from '../usePeriod';
import type { TemplateFigures } from './figures';

interface ClassGapsProps {
  dashboard: QualityDashboard;
  template: TemplateFigures;
  range: DateRange | undefined;
}

export const ClassGaps = ({ dashboard, template: { comparison }, range }: ClassGapsProps) => {
  const navigation = useNavigation();
  if (comparison.length === 0) return null;
  const names = new Map(dashboard.classes.map(({ id, name }) => [id, name]));

  return (
    <Titled title="Self-check against inspection">
      <FewRows
        items={[...comparison].sort((a, b) => gapOf(b) - gapOf(a))}
        first={4}
        row={({ classId, ...pair }) => (
          <GapRow
            key={classId}
            name={names.get(classId) ?? ''}
            {...pair}
            onPress={() => navigation.navigate('QualityRecords', { classId, ...range })}
          />
        )}
      />
    </Titled>
  );
};
