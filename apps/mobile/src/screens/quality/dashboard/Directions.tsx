import { useNavigation } from '@react-navigation/native';

import { ListRow, Titled } from '@/components/ui';
import { useWidths } from '@/hooks/useWidths';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { formatPercent, type QualityDashboard, type TemplateFigures } from '@sprout/core';

import { FewRows } from '../parts/FewRows';
import { ScoreDirection } from '../parts/ScoreDirection';
import type { DateRange } from '../usePeriod';
import { placeNames } from './figures';

interface DirectionsProps {
  dashboard: QualityDashboard;
  template: TemplateFigures;
  range: DateRange | undefined;
}

/** Those that are slipping come first, then the lowest. */
export const Directions = ({ dashboard, template, range }: DirectionsProps) => {
  const navigation = useNavigation();
  const names = placeNames(dashboard);
  const scores = [...template.classScores].sort(
    (a, b) => Number(b.slipping) - Number(a.slipping) || a.latest - b.latest
  );

  return (
    <Titled title="Where each is heading">
      <FewRows
        items={scores}
        first={useWidths().laptop ? 4 : 3}
        row={({ classId, lastOn, percent, latest, history = [latest], change, slipping }) => (
          <ListRow
            key={classId}
            title={names.get(classId) ?? ''}
            subtitle={dotted(
              slipping && 'Slipping',
              shortDay(lastOn),
              `average ${formatPercent(percent)}`
            )}
            trailing={<ScoreDirection {...{ history, change, slipping }} />}
            onPress={() =>
              navigation.navigate('PlaceQuality', { classId, templateId: template.id, ...range })
            }
          />
        )}
      />
    </Titled>
  );
};
