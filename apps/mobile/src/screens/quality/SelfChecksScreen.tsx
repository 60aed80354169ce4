import { useState } from 'react';

import { Screen } from '@/components/common';
import { usePlaces } from '@/components/quality/usePlaces';
import { Button, ButtonRow, ChipRow, Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useCan } from '@/hooks/useCan';
import type { RouteProps } from '@/navigation/types';

import { ClassChip } from './parts/ClassChip';
import { PeriodChip } from './parts/PeriodChip';
import { StartSheet } from './records/StartSheet';
import { Assignments } from './selfchecks/Assignments';
import { AssignSheet } from './selfchecks/AssignSheet';
import { ClassChecks } from './selfchecks/ClassChecks';
import { PunctualityList } from './selfchecks/PunctualityList';
import { usePeriod } from './usePeriod';

const PARTS = choicesOf({ checks: 'Checks', assignments: 'Assignments', punctuality: 'On time' });

export const SelfChecksScreen = ({ route, navigation }: RouteProps<'SelfChecks'>) => {
  const manages = useCan('quality.manage');
  const { all } = usePlaces();
  const period = usePeriod();
  const [sheet, setSheet] = useState<'start' | 'assign'>();
  const classId = route.params?.classId;
  const part =
    PARTS.find(({ value }) => manages && value === route.params?.part)?.value ?? 'checks';
  const onClose = () => setSheet(undefined);

  return (
    <Screen
      title="Self-checks"
      subtitle={all.length === 1 ? all[0]?.name : undefined}
      scroll={false}
      toolbar={
        <>
          {manages && (
            <Segmented
              options={PARTS}
              value={part}
              onChange={next => navigation.setParams({ part: next })}
            />
          )}
          {(all.length > 1 || part === 'punctuality') && (
            <ChipRow scroll>
              <ClassChip classId={classId} onChange={id => navigation.setParams({ classId: id })} />
              {part === 'punctuality' && <PeriodChip period={period} />}
            </ChipRow>
          )}
        </>
      }
      footer={
        manages ? (
          <ButtonRow>
            <Button title="Fill one in" variant="secondary" onPress={() => setSheet('start')} />
            <Button title="Assign" label="Assign a self-check" onPress={() => setSheet('assign')} />
          </ButtonRow>
        ) : (
          <Button
            title="Start an extra self-check"
            icon="add"
            variant="secondary"
            onPress={() => setSheet('start')}
          />
        )
      }
    >
      {part === 'checks' && <ClassChecks classId={classId} />}
      {part === 'assignments' && <Assignments classId={classId} />}
      {part === 'punctuality' && <PunctualityList classId={classId} range={period.range} />}
      {sheet === 'start' && <StartSheet kind="selfcheck" {...{ classId, onClose }} />}
      {sheet === 'assign' && <AssignSheet {...{ classId, onClose }} />}
    </Screen>
  );
};
