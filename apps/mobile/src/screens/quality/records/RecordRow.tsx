import { useNavigation } from '@react-navigation/native';

import { usePlaceName } from '@/components/quality/usePlaceName';
import { toneOf } from '@/components/quality/wording';
import { Badge, ListRow } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { formatPercent, isOverdue, type QualityRecord } from '@sprout/core';

interface RecordRowProps {
  record: QualityRecord;
  /** What tells it from the rows around it. */
  titledBy?: 'class' | 'template' | 'date';
  /** Shows this dimension's score in place of the overall one. */
  dimensionId?: string;
}

export const RecordRow = ({ record, titledBy = 'class', dimensionId }: RecordRowProps) => {
  const navigation = useNavigation();
  const className = usePlaceName()(record);
  const { templateName, raterName, completedOn, dueOn } = record;
  const day = completedOn ? shortDay(completedOn) : '';
  const [title, ...details] = {
    class: [className, templateName, day],
    template: [templateName, day, raterName],
    date: [day, raterName],
  }[titledBy];
  const percent = dimensionId
    ? (record.dimensionScores.find(score => score.dimensionId === dimensionId)?.percent ?? null)
    : record.percent;

  return (
    <ListRow
      title={title ?? ''}
      subtitle={dotted(...details, !!completedOn && isOverdue(dueOn, completedOn) && 'late')}
      trailing={<Badge text={formatPercent(percent)} tone={toneOf(percent)} />}
      onPress={() => navigation.navigate('QualityResult', { recordId: record.id })}
    />
  );
};
