import { Button, InlineMessage } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useDraftValue } from '@/hooks/useDraft';
import type { Round } from '@/hooks/useRound';
import { announce } from '@/utils/announce';

import { owedElsewhere, type Pupil } from './usePupils';

interface PupilNoticesProps {
  round: Round;
  pupil: Pupil;
}

/** What a teacher should know before working on this child's assessment. */
export const PupilNotices = ({ round, pupil }: PupilNoticesProps) => {
  const { target, owed } = pupil;
  const endExcusal = useApiWrite('endExcusal');
  const { returnNote, done } = useDraftValue([target], ([view]) => ({
    returnNote: view?.record && 'returnNote' in view.record ? view.record.returnNote : null,
    done: view?.status.submit !== 'none',
  }));
  if (done) return null;

  const other = round.frameworks.find(({ id }) => id === owedElsewhere(pupil))?.name;
  const undo = async () =>
    announce(
      await endExcusal.run({ id: target.childId, term: target.termId }),
      'No longer excused'
    );

  return (
    <>
      <InlineMessage tone="mid" text={returnNote && `Sent back by the principal: ${returnNote}`} />
      {owed?.stage === 'excused' && (
        <InlineMessage
          tone="action"
          text={`Excused for ${target.term}: ${owed.excusedFor}`}
          action={
            <Button
              title="Undo"
              label="Undo the excusal"
              variant="plain"
              compact
              loading={endExcusal.busy}
              onPress={() => void undo()}
            />
          }
        />
      )}
      {!!other && owed?.stage !== 'excused' && (
        <InlineMessage
          tone="action"
          text={`This child already has a ${owed?.stage === 'submitted' ? 'report' : 'draft'} for ${target.term}, on ${other}. Only one is owed.`}
        />
      )}
    </>
  );
};
