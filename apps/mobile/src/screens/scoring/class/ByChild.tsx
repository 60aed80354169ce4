import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useMemo } from 'react';

import { PagedList, Screen } from '@/components/common';
import { RoundPickers } from '@/components/reports/RoundPickers';
import { Button, InlineMessage } from '@/components/ui';
import type { Round } from '@/hooks/useRound';
import { submitDraft } from '@/services/sync/drafts';
import { confirm } from '@/store/overlays';
import { countOf, dotted } from '@/utils/wording';

import { ClassProgress } from './ClassProgress';
import { PupilRow } from './PupilRow';
import { type Standing, standingOf } from './standing';
import type { Versions } from './useVersions';
import { formParamsOf, isPresent, mayScore, type Pupil } from '../assessment/usePupils';
import { useDraftsSummary } from '../form/useDraftState';

interface ByChildProps {
  round: Round;
  pupils: Pupil[];
  versions: Versions;
  tabs: ReactNode;
  partial: boolean;
  onRefresh: () => Promise<unknown>;
}

export const ByChild = memo(
  ({ round, pupils, versions, tabs, partial, onRefresh }: ByChildProps) => {
    const navigation = useNavigation();
    const targets = useMemo(() => pupils.map(pupil => pupil.target), [pupils]);
    const standings = useDraftsSummary(targets, views =>
      views.map((view, index) => standingOf(view, versions.get(targets[index]?.version ?? 0)))
    );
    const rows = pupils.flatMap((pupil, index) => {
      const standing = standings[index];
      // A child who has left is no longer due, so only their report is listed.
      const listed = standing && (!pupil.child.archived || standing.stage === 'submitted');
      return listed ? [{ id: pupil.child.id, pupil, standing }] : [];
    });
    const at = (stage: Standing['stage']): Pupil[] =>
      rows.filter(row => row.standing.stage === stage).map(row => row.pupil);

    const { archived } = round.schoolClass;
    const isOpen = (pupil: Pupil): boolean =>
      !archived && isPresent(pupil) && mayScore(round, pupil);
    const complete = at('complete').filter(isOpen);
    const next = at('draft').find(isOpen) ?? at('notStarted').find(isOpen);

    const submitAll = async () => {
      const sure = await confirm({
        title: `Submit ${countOf(complete.length, 'complete draft')}?`,
        message:
          'Each family will see its child’s report, with your notes and comment. Only a principal can reopen one.',
        confirmLabel: `Submit ${countOf(complete.length, 'report')}`,
      });
      if (sure) complete.forEach(pupil => submitDraft(pupil.target));
    };

    const submitAllButton = complete.length > 0 && (
      <Button
        title={`Submit all complete drafts (${complete.length})`}
        variant={next ? 'secondary' : 'primary'}
        onPress={submitAll}
      />
    );

    return (
      <Screen
        title={round.schoolClass.name}
        subtitle={dotted('Assessments', round.term.name)}
        scroll={false}
        toolbar={tabs}
        footer={
          next ? (
            <Button
              title={`${at('notStarted').length === rows.length ? 'Start' : 'Continue'} with ${next.child.name}`}
              onPress={() => navigation.navigate('AssessmentForm', formParamsOf(next))}
            />
          ) : (
            submitAllButton
          )
        }
      >
        <PagedList
          query={{ data: rows, error: null, isFetching: false, refetch: onRefresh }}
          empty={{ icon: 'people-outline', title: 'No children to assess' }}
          header={
            <>
              <RoundPickers round={round} />
              {archived && (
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
              <ClassProgress round={round} submitted={at('submitted').length} total={rows.length} />
              {next && submitAllButton}
            </>
          }
          renderItem={({ pupil, standing }) => <PupilRow pupil={pupil} standing={standing} />}
        />
      </Screen>
    );
  }
);
ByChild.displayName = 'ByChild';
