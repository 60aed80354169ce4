import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useMemo } from 'react';

import { PagedList, Screen } from '@/components/common';
import { RoundPickers } from '@/components/reports/RoundPickers';
import { Button, InlineMessage } from '@/components/ui';
import type { Round } from '@/hooks/useRound';
import type { TermCounts } from '@sprout/core';

import { ClassProgress } from './ClassProgress';
import { PupilRow } from './PupilRow';
import { roundLine, type Standing, standingOf } from './standing';
import { countRows, rowOf, type StandingRow } from './standing-rows';
import { SubmitAllButton } from './SubmitAllButton';
import type { Versions } from './useVersions';
import { formParamsOf, isToScore, type Pupil } from '../assessment/usePupils';
import { AttentionNotice } from '../form/AttentionNotice';
import { useDraftsSummary } from '../form/useDraftState';

interface ByChildProps {
  round: Round;
  pupils: Pupil[];
  unseen: TermCounts | undefined;
  versions: Versions;
  tabs: ReactNode;
  partial: boolean;
  onRefresh: () => Promise<unknown>;
  onView: (view: 'comments') => void;
}

export const ByChild = memo(
  ({ round, pupils, unseen, versions, tabs, partial, onRefresh, onView }: ByChildProps) => {
    const navigation = useNavigation();
    const targets = useMemo(() => pupils.map(pupil => pupil.target), [pupils]);
    const standings = useDraftsSummary(targets, views =>
      views.map((view, index) => standingOf(view, versions.get(targets[index]?.version ?? 0)))
    );
    const rows = pupils
      .flatMap((pupil, index) => (standings[index] ? rowOf(pupil, standings[index]) : []))
      .filter(
        ({ pupil, counted, standing }) => !pupil.child.archived || counted || standing.reportId
      );
    const at = (stage: Standing['stage']): StandingRow[] =>
      rows.filter(row => row.standing.stage === stage && !row.frameworkId);

    const ownFramework = pupils[0]?.ownFramework ?? true;
    const isNext = ({ pupil, counted }: StandingRow): boolean =>
      (counted || !ownFramework) && isToScore(round, pupil);
    const next = (at('draft').find(isNext) ?? at('notStarted').find(isNext))?.pupil;
    const complete = at('complete').filter(row => !row.pupil.child.archived || row.counted);
    const submitAll = complete.length > 0 && (
      <SubmitAllButton
        term={round.term}
        complete={complete}
        prominent={!next}
        onWriteComments={() => onView('comments')}
      />
    );
    const others = ownFramework ? unseen : undefined;

    return (
      <Screen
        title={round.schoolClass.name}
        subtitle={roundLine(round)}
        scroll={false}
        toolbar={tabs}
        footer={
          next ? (
            <Button
              title={`${at('notStarted').length === rows.length ? 'Start' : 'Continue'} with ${next.name}`}
              onPress={() => navigation.navigate('AssessmentForm', formParamsOf(next))}
            />
          ) : (
            submitAll
          )
        }
      >
        <PagedList
          query={{ data: rows, error: null, isFetching: false, refetch: onRefresh }}
          empty={{
            icon: 'people-outline',
            title: 'No children to assess',
            message: 'Add children to the class, or choose another term.',
          }}
          header={
            <>
              <RoundPickers round={round} />
              <AttentionNotice targets={targets} />
              {round.schoolClass.archived && (
                <InlineMessage
                  tone="mid"
                  text="This class is archived, so it takes no new assessments."
                />
              )}
              {partial && (
                <InlineMessage
                  tone="mid"
                  text="Only scores given on this device are shown. The rest will appear when you reconnect."
                />
              )}
              <ClassProgress
                round={round}
                counts={countRows(rows, others)}
                unseen={others?.childCount ?? 0}
                ownFramework={ownFramework}
                printable={rows.some(row => row.standing.stage === 'submitted')}
              />
              {next && submitAll}
            </>
          }
          renderItem={({ id: _id, ...row }) => <PupilRow {...row} frameworks={round.frameworks} />}
        />
      </Screen>
    );
  }
);
ByChild.displayName = 'ByChild';
