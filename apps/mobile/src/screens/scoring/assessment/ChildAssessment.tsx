import { EmptyState, QueryView, Screen } from '@/components/common';
import { RoundPickers } from '@/components/reports/RoundPickers';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { Round } from '@/hooks/useRound';
import { firstMissing } from '@/utils/firstMissing';
import type { Child } from '@sprout/core';

import { AssessmentForm } from './AssessmentForm';
import { mayScore, usePupils } from './usePupils';

interface ChildAssessmentProps {
  round: Round;
  child: Child;
}

/** Finds the child's draft in the round, and the version of the framework that it was begun on. */
export const ChildAssessment = ({ round, child }: ChildAssessmentProps) => {
  const pupils = usePupils(round);
  const pupil = pupils.data?.find(({ target }) => target.childId === child.id);
  const name = pupil?.name ?? child.name;
  const { id, version } = round.framework;
  const wanted = pupil?.target.version ?? version;
  const older = useApiQuery('getFramework', wanted === version ? null : { id, version: wanted });
  const framework = wanted === version ? round.framework : older.data;

  if (pupil && !mayScore(round, pupil)) {
    return (
      <Screen title={name} toolbar={<RoundPickers round={round} />}>
        <EmptyState
          icon="archive-outline"
          title={`This ${round.schoolClass.archived ? 'class' : 'framework'} is archived`}
          message="Drafts that were begun can be finished, but it takes no new assessments."
        />
      </Screen>
    );
  }
  if (pupils.data && pupil && framework) {
    return (
      <AssessmentForm
        key={`${child.id} ${id} ${round.term.id}`}
        round={round}
        pupil={pupil}
        classmates={pupils.data}
        framework={framework}
      />
    );
  }
  return (
    <Screen title={name} toolbar={<RoundPickers round={round} />}>
      <QueryView query={pupil ? firstMissing(older) : pupils}>
        {() => (
          <EmptyState
            icon="person-outline"
            title="Not in this class that term"
            message="Choose another term, or restore the child if they have been archived."
          />
        )}
      </QueryView>
    </Screen>
  );
};
