import { useNavigation } from '@react-navigation/native';

import { Badge, ListRow, RowGroup, Text, Titled } from '@/components/ui';
import type { RouteProps } from '@/navigation/types';
import { countOf, dotted } from '@/utils/wording';
import { type AssessmentSummary, formatFigure } from '@sprout/core';

interface ClassRowsProps {
  classes: AssessmentSummary['classes'];
  frameworkId: string;
  term: string;
}

/** In the order of their names: classes are not ranked by their children's scores. */
export const ClassRows = ({ classes, frameworkId, term }: ClassRowsProps) => {
  const navigation = useNavigation<RouteProps<'AssessmentSummary'>['navigation']>();
  const shown = classes.filter(each => each.usesFramework);
  const others = classes.length - shown.length;

  return (
    <Titled title="Classes">
      <RowGroup>
        {shown.map(({ classId, className, submitted, childCount, domainScores }) => (
          <ListRow
            key={classId}
            title={className}
            subtitle={dotted(
              ...domainScores.map(({ name, avg }) => `${name}\u00a0${formatFigure(avg)}`)
            )}
            trailing={
              <Badge
                text={`${submitted} of ${childCount}`}
                tone={submitted > 0 && submitted === childCount ? 'high' : 'neutral'}
              />
            }
            onPress={() => navigation.push('AssessmentSummary', { classId, frameworkId, term })}
          />
        ))}
      </RowGroup>
      {others > 0 && (
        <Text variant="caption" className="px-1">
          Not shown: {countOf(others, 'class', 'classes')} of another age. Choose another framework
          above.
        </Text>
      )}
    </Titled>
  );
};
