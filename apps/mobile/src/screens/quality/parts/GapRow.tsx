import { Badge, ListRow } from '@/components/ui';
import { dotted } from '@/utils/wording';
import { changeBetween, formatFigure } from '@sprout/core';

export interface Pair {
  selfcheck: number;
  inspection: number;
}

interface GapRowProps extends Pair {
  name: string;
  onPress?: () => void;
}

/** From this many points apart, the two views of a room are worth a conversation. */
const WIDE_GAP = 15;

export const gapOf = ({ selfcheck, inspection }: Pair): number =>
  Math.abs(changeBetween(inspection, selfcheck));

export const GapRow = ({ name, selfcheck, inspection, onPress }: GapRowProps) => {
  const gap = gapOf({ selfcheck, inspection });

  return (
    <ListRow
      title={name}
      subtitle={dotted(`Self ${formatFigure(selfcheck)}`, `visit ${formatFigure(inspection)}`)}
      trailing={
        <Badge text={`${formatFigure(gap)} apart`} tone={gap >= WIDE_GAP ? 'mid' : 'neutral'} />
      }
      onPress={onPress}
    />
  );
};
