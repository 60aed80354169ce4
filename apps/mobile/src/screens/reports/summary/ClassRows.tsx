import { Badge, ListRow, RowGroup } from '@/components/ui';
import { dotted } from '@/utils/wording';
import { type AssessmentSummary, formatFigure } from '@sprout/core';

export interface ClassRowsProps {
  classes: AssessmentSummary['classes'];
  onOpen: (classId: string) => void;
}

/** A class that is here for a stand-in or an extra has its count under its own framework. */
export const countText = (figures: {
  submitted: number;
  childCount: number;
  ownFramework?: boolean;
}): string =>
  figures.ownFramework === false
    ? `${figures.submitted} on this one`
    : `${figures.submitted} of ${figures.childCount}`;

export const ClassRows = ({ classes, onOpen }: ClassRowsProps) => (
  <RowGroup>
    {classes.map(each => (
      <ListRow
        key={each.classId}
        title={each.className}
        subtitle={dotted(
          ...each.domainScores.map(({ name, avg }) => `${name}\u00a0${formatFigure(avg)}`)
        )}
        trailing={
          <Badge
            text={countText(each)}
            tone={
              each.ownFramework && each.submitted > 0 && each.submitted === each.childCount
                ? 'high'
                : 'neutral'
            }
          />
        }
        onPress={() => onOpen(each.classId)}
      />
    ))}
  </RowGroup>
);
