import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { type ActionGroup, groupRepeats } from '@/components/quality/action-groups';
import { closedText, pointsText } from '@/components/quality/wording';
import { Badge, Button, ListRow, Titled } from '@/components/ui';
import type { QualityResult } from '@sprout/core';

import { itemLinesOf } from './itemLines';
import type { ActionTask } from '../actions/ActionSheets';
import { FewRows } from '../parts/FewRows';

interface ImprovementsProps {
  result: QualityResult;
  onTask: (task: ActionTask) => void;
}

/** The fixes that a record confirms, and the open action items that it shows to be put right. */
export const Improvements = ({ result, onTask }: ImprovementsProps) => {
  const navigation = useNavigation();
  const lines = new Map(itemLinesOf(result).map(line => [line.id, line]));
  const confirmed = groupRepeats(result.settled.filter(item => item.outcome === 'confirmed'));
  const mended = groupRepeats(result.mended);

  /** "1 → 4", with both maxima if they differ. */
  const riseOf = ({ latest: { itemId, value, maxScore } }: ActionGroup): string => {
    const line = lines.get(itemId ?? '');
    const [now, outOf] = [line?.score?.value ?? null, line?.maxScore ?? null];
    return maxScore === outOf && outOf !== 1
      ? `${value} → ${now}`
      : `${pointsText(value, maxScore)} → ${pointsText(now, outOf)}`;
  };
  const rowOf = (group: ActionGroup) => ({
    title: group.latest.itemText ?? group.title,
    onPress: () => navigation.navigate('ActionItem', { actionId: group.id }),
  });

  return (
    <>
      {confirmed.length > 0 && (
        <Titled title="Fixed since last time">
          <FewRows
            items={confirmed}
            row={group => (
              <ListRow
                key={group.id}
                {...rowOf(group)}
                subtitle={closedText(group.latest)}
                trailing={<Badge text={riseOf(group)} tone="high" />}
              />
            )}
          />
        </Titled>
      )}
      {mended.length > 0 && (
        <Titled title="Scores well now, but still open">
          <FewRows
            items={mended}
            row={group => (
              <ListRow
                key={group.id}
                {...rowOf(group)}
                subtitle={riseOf(group)}
                actions={
                  <View className="px-1">
                    <Button
                      title="Mark done"
                      label={`Mark done: ${group.title}`}
                      variant="plain"
                      compact
                      onPress={() => onTask({ kind: 'close', group })}
                    />
                  </View>
                }
              />
            )}
          />
        </Titled>
      )}
    </>
  );
};
