import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button, InlineMessage, Text } from '@/components/ui';
import { discardUnsent } from '@/services/sync/drafts';
import type { Refusal, ScoredDraft } from '@/services/sync/queue/draft';
import { contentOf, differences, storedContent } from '@/services/sync/queue/view';
import { dotted } from '@/utils/wording';
import { RECORD_FIELDS } from '@sprout/core';

import { DifferenceList } from './DifferenceList';
import { RefusalButtons } from './RefusalButtons';
import { useCurrentRecord } from './useCurrentRecord';
import { useRecordWords } from './useRecordWords';
import { refusalText, retryTitle, WHO_REOPENS } from './wording';

interface RefusedChangesProps {
  draft: ScoredDraft;
  refusal: Refusal;
}

/** What was entered before a refusal. Beside a record that is submitted, only what differs. */
export const RefusedChanges = ({ draft, refusal }: RefusedChangesProps) => {
  const { target, pending } = draft;
  const { nameOf, textOf } = useRecordWords(target);
  const record = useCurrentRecord(target);

  if (record?.status === 'submitted') {
    const submitted = storedContent(record);
    const changes = differences(submitted, contentOf(submitted, draft));
    return changes.length === 0 ? (
      <>
        <InlineMessage
          tone="high"
          text="A colleague submitted this first, with all that you entered."
        />
        <Button compact variant="secondary" title="Got it" onPress={() => discardUnsent(target)} />
      </>
    ) : (
      <>
        <InlineMessage
          text={`Not sent: a colleague submitted this first. ${WHO_REOPENS} After that you can try again.`}
        />
        <DifferenceList target={target} differences={changes} headings={['Submitted', 'Yours']} />
        <RefusalButtons target={target} retry="Try again" />
      </>
    );
  }

  return (
    <>
      <InlineMessage text={refusalText(refusal, target)} />
      {pending.edits.map(({ id, to }) => (
        <View key={id} className="gap-0.5">
          <Text variant="caption">{nameOf({ id, field: 'score' })}</Text>
          <Text selectable>
            {dotted(
              to.mark !== undefined && textOf('score', to.mark),
              to.note !== undefined && textOf('note', to.note)
            ) || 'Photos changed'}
          </Text>
          <PhotoStrip photos={to.photoUrls ?? []} />
        </View>
      ))}
      {RECORD_FIELDS.map(
        field =>
          pending[field] && (
            <View key={field} className="gap-0.5">
              <Text variant="caption">{nameOf({ id: null, field })}</Text>
              <Text selectable>{textOf(field, pending[field].to)}</Text>
            </View>
          )
      )}
      <RefusalButtons target={target} retry={retryTitle(refusal, target)} />
    </>
  );
};
