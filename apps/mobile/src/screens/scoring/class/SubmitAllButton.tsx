import { Button } from '@/components/ui';
import { choose } from '@/store/overlays';
import { countOf } from '@/utils/wording';
import type { Term } from '@sprout/core';

import type { StandingRow } from './standing-rows';
import { submitLater } from '../assessment/submit-later';
import { useSubmitWording } from '../assessment/useSubmitWording';

interface SubmitAllButtonProps {
  term: Term;
  complete: readonly StandingRow[];
  prominent: boolean;
  onWriteComments: () => void;
}

export const SubmitAllButton = ({
  term,
  complete,
  prominent,
  onWriteComments,
}: SubmitAllButtonProps) => {
  const { outcome, early } = useSubmitWording(term);

  const submitAll = async () => {
    const submits = complete.map(row => submitLater(row.pupil.target));
    const silent = complete.filter(row => !row.standing.hasComment).map(row => row.pupil.name);
    const noComment =
      silent.length > 0 &&
      `${countOf(silent.length, 'has', 'have')} no comment: ${silent.join(', ')}.`;
    const answer = await choose({
      title: `Submit ${countOf(complete.length, 'complete draft')}?`,
      message: [early, noComment, outcome].filter(Boolean).join('\n\n'),
      confirmLabel: `Submit ${countOf(complete.length, 'report')}`,
      otherLabel: noComment ? 'Write comments' : undefined,
    });
    if (answer === 'confirm') submits.forEach(submit => submit());
    if (answer === 'other') onWriteComments();
  };

  return (
    <Button
      title={`Submit all complete drafts (${complete.length})`}
      variant={prominent ? 'primary' : 'secondary'}
      onPress={() => void submitAll()}
    />
  );
};
