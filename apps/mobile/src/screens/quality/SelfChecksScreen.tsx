import { useState } from 'react';

import { Screen } from '@/components/common';
import { Button, ButtonRow, ChipRow, Segmented, SelectChip } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';

import { ClassChip } from './parts/ClassChip';
import { StartSheet } from './records/StartSheet';
import { Assignments } from './selfchecks/Assignments';
import { AssignSheet } from './selfchecks/AssignSheet';
import { ClassChecks } from './selfchecks/ClassChecks';
import { PunctualityList } from './selfchecks/PunctualityList';
import { usePeriod } from './usePeriod';

const PARTS = choicesOf({ checks: 'Checks', assignments: 'Assignments', punctuality: 'On time' });

export const SelfChecksScreen = ({ route, navigation }: RouteProps<'SelfChecks'>) => {
  const principal = useMembership().role === 'principal';
  const { all } = useClasses();
  const period = usePeriod();
  const [sheet, setSheet] = useState<'start' | 'assign'>();
  const classId = route.params?.classId;
  const part =
    PARTS.find(({ value }) => principal && value === route.params?.part)?.value ?? 'checks';
  const onClose = () => setSheet(undefined);

  return (
    <Screen
      title="Self-checks"
      subtitle={all.length === 1 ? all[0]?.name : undefined}
      scroll={false}
      toolbar={
        <>
          {principal && (
            <Segmented
              options={PARTS}
              value={part}
              onChange={next => navigation.setParams({ part: next })}
            />
          )}
          {(all.length > 1 || part === 'punctuality') && (
            <ChipRow scroll>
              <ClassChip classId={classId} onChange={id => navigation.setParams({ classId: id })} />
              {part === 'punctuality' && <SelectChip {...period.picker} />}
            </ChipRow>
          )}
        </>
      }
      footer={
        principal ? (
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
