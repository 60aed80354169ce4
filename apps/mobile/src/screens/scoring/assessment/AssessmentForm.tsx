import { memo, useCallback, useMemo, useState } from 'react';

import { RoundPickers } from '@/components/reports/RoundPickers';
import { Card } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { Round } from '@/hooks/useRound';
import { dotted } from '@/utils/wording';
import type { Domain, Framework } from '@sprout/core';

import { AssessmentButtons } from './AssessmentButtons';
import { AssessmentLine } from './AssessmentLine';
import { CommentCard } from './CommentCard';
import { ExcuseButton } from './ExcuseButton';
import { LevelKey } from './LevelKey';
import { NextChildButton } from './NextChildButton';
import { PupilNotices } from './PupilNotices';
import { ReviewSheet } from './ReviewSheet';
import type { Pupil } from './usePupils';
import { DiscardButton } from '../form/DiscardButton';
import { ScoredForm } from '../form/ScoredForm';
import { useSubmitState } from '../form/useDraftState';
import { useScoredForm } from '../form/useScoredForm';

interface AssessmentFormProps {
  round: Round;
  pupil: Pupil;
  classmates: Pupil[];
  /** At the draft's version. */
  framework: Framework;
}

export const AssessmentForm = memo(
  ({ round, pupil, classmates, framework }: AssessmentFormProps) => {
    const { child, target } = pupil;
    const { levels } = framework;
    const form = useScoredForm(target, framework.domains);
    const submit = useSubmitState(target);
    const locked = submit !== 'none';
    const [reviewing, setReviewing] = useState(false);
    const evidence = useApiQuery('getChildEvidence', { id: child.id }).data?.indicators;

    const renderLine = useCallback(
      ({ indicators }: Domain, place: number) => {
        const indicator = indicators[place];
        const linked = evidence?.find(({ indicatorId }) => indicatorId === indicator?.id);
        return (
          indicator && (
            <AssessmentLine {...{ form, pupil, indicator, levels, locked }} evidence={linked} />
          )
        );
      },
      [form, pupil, levels, evidence, locked]
    );

    const intro = useMemo(
      () => (
        <Card className="mt-1.5">
          <RoundPickers round={round} />
          <LevelKey levels={levels} />
          <PupilNotices round={round} pupil={pupil} />
          {!locked && <ExcuseButton pupil={pupil} />}
        </Card>
      ),
      [round, pupil, levels, locked]
    );
    const nextChild = useMemo(
      () => (
        <NextChildButton round={round} pupil={pupil} classmates={classmates} prominent={locked} />
      ),
      [round, pupil, classmates, locked]
    );
    const outro = useMemo(
      () => (
        <>
          <CommentCard target={target} locked={locked} onEdit={() => setReviewing(true)} />
          {!locked && nextChild}
          {!locked && <DiscardButton target={target} />}
        </>
      ),
      [target, locked, nextChild]
    );

    return (
      <>
        <ScoredForm
          form={form}
          title={pupil.name}
          subtitle={dotted(round.schoolClass.name, round.term.name)}
          renderLine={renderLine}
          intro={intro}
          outro={outro}
          buttons={
            <AssessmentButtons
              form={form}
              submit={submit}
              nextChild={nextChild}
              onReview={() => setReviewing(true)}
            />
          }
        />
        {reviewing && !locked && (
          <ReviewSheet
            form={form}
            pupil={pupil}
            round={round}
            framework={framework}
            onClose={() => setReviewing(false)}
          />
        )}
      </>
    );
  }
);
AssessmentForm.displayName = 'AssessmentForm';
