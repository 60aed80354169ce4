import { useNavigation } from '@react-navigation/native';

import { Titled } from '@/components/ui';
import type { QualityDashboard, TemplateFigures } from '@sprout/core';

import { FewRows } from '../parts/FewRows';
import { gapOf, GapRow } from '../parts/GapRow';
import type { DateRange } from '../usePeriod';
import { placeNames } from './figures';

interface ClassGapsProps {
  dashboard: QualityDashboard;
  template: TemplateFigures;
  range: DateRange | undefined;
}

export const ClassGaps = ({
  dashboard,
  template: { id: templateId, comparison },
  range,
}: ClassGapsProps) => {
  const navigation = useNavigation();
  if (comparison.length === 0) return null;
  const names = placeNames(dashboard);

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
            onPress={() => navigation.navigate('PlaceQuality', { classId, templateId, ...range })}
          />
        )}
      />
    </Titled>
  );
};
