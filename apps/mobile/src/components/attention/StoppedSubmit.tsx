import { Button, ButtonRow, InlineMessage, Text } from '@/components/ui';
import { retryDraft, submitDraft } from '@/services/sync/drafts';
import type { DraftTarget, SeenContent } from '@/services/sync/queue/draft';
import { differences, seenContent, storedContent } from '@/services/sync/queue/view';

import { DifferenceList } from './DifferenceList';
import { useCurrentRecord } from './useCurrentRecord';
import { WHO_REOPENS } from './wording';

interface StoppedSubmitProps {
  target: DraftTarget;
  seen: SeenContent;
  /** The server's reason, which stands until the record has loaded. */
  reason: string;
}

/** A Submit that found the record changed, with what its user saw beside what is there now. */
export const StoppedSubmit = ({ target, seen, reason }: StoppedSubmitProps) => {
  const record = useCurrentRecord(target);
  const submitted = record?.status === 'submitted';
  // Whoever reopened it had a reason, which the form shows.
  const sendable = record && !submitted && record.reopenings === seen.reopenings;
  const changes = record ? differences(seenContent(seen), storedContent(record)) : [];

  return (
    <>
      <InlineMessage
        tone="mid"
        text={
          submitted
            ? `A colleague changed this and submitted it before you. ${WHO_REOPENS}`
            : `Not submitted. ${reason}.`
        }
      />
      {!record && <Text variant="caption">What has changed shows here once it has loaded.</Text>}
      <DifferenceList
        target={target}
        // The first Submit gives a record its day, which nobody chose.
        differences={changes.filter(({ field, before }) => field !== 'completedOn' || before)}
        headings={['You saw', submitted ? 'Submitted' : 'Now']}
      />
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          title={sendable ? 'Not yet' : 'Got it'}
          onPress={() => retryDraft(target)}
        />
        {sendable && (
          <Button compact title="Submit as it is" onPress={() => submitDraft(target, record)} />
        )}
      </ButtonRow>
    </>
  );
};
