import { useState } from 'react';

import { EmptyState, Screen } from '@/components/common';
import { Button, InlineMessage, ListRow, RowGroup, Text, Titled } from '@/components/ui';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import { longDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import { countRollover, plusMonths } from '@sprout/core';

import { ClassPlanSheet } from './ClassPlanSheet';
import { NextTerm } from './NextTerm';
import { NextYear } from './NextYear';
import { UnfinishedAssessments } from './UnfinishedAssessments';
import { countsText, useMoveUp, type Year } from './useMoveUp';

interface MoveUpPlanProps extends Year {
  /** The day of the last moving up. */
  doneOn: string | null;
}

const RECENT_MONTHS = 9;

export const MoveUpPlan = ({ doneOn, ...year }: MoveUpPlanProps) => {
  const { present, terms } = year;
  const today = useToday();
  const { nameOf } = useClasses();
  const { plans, rollover, counts, planClass, term, planTerm, unanswered, moveUp, busy, problem } =
    useMoveUp(year);
  const [openId, setOpenId] = useState<string>();
  const openPlan = openId === undefined ? undefined : plans[openId];
  const membersOf = (classId: string) => present.filter(child => child.classId === classId);

  const wayText = (classId: string, toClassId: string | null): string => {
    const { moved, stayed, left } = countRollover(membersOf(classId), rollover);
    const to = moved > 0 && `${moved} to ${nameOf(toClassId ?? '')}`;
    return (
      dotted(to, stayed > 0 && `${stayed} staying`, left > 0 && `${left} leaving`) || 'No children'
    );
  };

  if (unanswered) {
    return (
      <Screen title="Move up" footer={<Button title="Try again" loading={busy} onPress={moveUp} />}>
        <EmptyState
          icon="cloud-offline-outline"
          title="No answer came"
          message="The children may have been moved, or not. Trying again is safe: nobody is moved twice."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Move up"
      footer={
        <>
          <InlineMessage text={problem} />
          <Text variant="caption" className="text-center">
            {countOf(present.length, 'child', 'children')}: {countsText(counts)}
          </Text>
          <Button title="Move up" loading={busy} onPress={moveUp} />
        </>
      }
    >
      {doneOn && doneOn > plusMonths(today, -RECENT_MONTHS) && (
        <InlineMessage
          tone="mid"
          text={`The children were already moved up on ${longDay(doneOn)}. This would move them again.`}
        />
      )}
      <UnfinishedAssessments />
      <Text color="muted">
        This suggestion goes by the age bands. Tap a class to change where its children go, who
        stays or leaves, and its name.
      </Text>
      <Titled title="This year">
        <RowGroup>
          {Object.entries(plans).map(([id, { toClassId }]) => (
            <ListRow
              key={id}
              title={nameOf(id) ?? ''}
              subtitle={wayText(id, toClassId)}
              onPress={() => setOpenId(id)}
            />
          ))}
        </RowGroup>
      </Titled>
      <NextYear {...{ plans, rollover, present }} />
      <NextTerm plan={term} terms={terms} onChange={planTerm} />
      {openId && openPlan && (
        <ClassPlanSheet
          classId={openId}
          plan={openPlan}
          members={membersOf(openId)}
          onDone={plan => {
            planClass(openId, plan);
            setOpenId(undefined);
          }}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
};
