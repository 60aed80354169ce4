import { useCallback } from 'react';

import { Button, Sheet, Text, Titled } from '@/components/ui';
import { useComment } from '@/hooks/useDraft';
import type { Round } from '@/hooks/useRound';
import { editComment, submitDraft } from '@/services/sync/drafts';
import type { Child, Framework } from '@sprout/core';

import { ReportPreview } from './ReportPreview';
import { DraftText } from '../form/DraftText';
import { useIsComplete } from '../form/useDraftState';
import type { ScoredFormHandle } from '../form/useScoredForm';

interface ReviewSheetProps {
  form: ScoredFormHandle;
  child: Child;
  round: Round;
  framework: Framework;
  onClose: () => void;
}

/** The last step before Submit: the comment, above the report as the family will see it. */
export const ReviewSheet = ({ form, child, round, framework, onClose }: ReviewSheetProps) => {
  const { target } = form;
  const complete = useIsComplete(form);
  const comment = useComment(target);
  const setComment = useCallback((text: string) => editComment(target, text), [target]);

  const submit = () => {
    onClose();
    submitDraft(target);
  };

  return (
    <Sheet
      visible
      title={child.name}
      onClose={onClose}
      footer={
        complete ? (
          <Button title="Submit report" onPress={submit} />
        ) : (
          <Button title="Back to scoring" variant="secondary" onPress={onClose} />
        )
      }
    >
      <DraftText
        label="Comment for the family"
        hint="Saved as you type. Once submitted, only a principal can reopen the report."
        text={comment}
        onChange={setComment}
      />
      <Titled title="As the family will see it">
        {!complete && <Text variant="caption">The figures count only what is scored so far.</Text>}
        <ReportPreview {...{ target, child, round, framework }} />
      </Titled>
    </Sheet>
  );
};
