import { StackActions, useNavigation } from '@react-navigation/native';

import { Button, RowGroup, Titled } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import type { QualityResult } from '@sprout/core';

import { gapOf, GapRow } from '../parts/GapRow';

interface CounterpartGapsProps {
  result: QualityResult;
}

/** How the class saw itself beside how it was seen, the widest gap first. */
export const CounterpartGaps = ({ result: { record, counterpart } }: CounterpartGapsProps) => {
  const navigation = useNavigation();
  if (!counterpart?.completedOn) return null;
  const inspected = record.kind === 'inspection';
  const [visit, check] = inspected ? [record, counterpart] : [counterpart, record];
  const pairs = visit.dimensionScores.flatMap(({ dimensionId, name, percent: inspection }) => {
    const selfcheck =
      check.dimensionScores.find(score => score.dimensionId === dimensionId)?.percent ?? null;
    return inspection === null || selfcheck === null
      ? []
      : [{ dimensionId, name, inspection, selfcheck }];
  });
  if (pairs.length === 0) return null;

  return (
    <Titled
      title={inspected ? 'Against the self-check' : 'Against the inspection'}
      action={
        <Button
          title={shortDay(counterpart.completedOn)}
          label={`Open ${counterpart.templateName} of ${shortDay(counterpart.completedOn)}`}
          variant="plain"
          compact
          onPress={() =>
            navigation.dispatch(StackActions.push('QualityResult', { recordId: counterpart.id }))
          }
        />
      }
    >
      <RowGroup>
        {pairs
          .sort((a, b) => gapOf(b) - gapOf(a))
          .map(({ dimensionId, ...pair }) => (
            <GapRow key={dimensionId} {...pair} />
          ))}
      </RowGroup>
    </Titled>
  );
};
