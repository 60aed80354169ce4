import { useNavigation } from '@react-navigation/native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button, InlineMessage, Text } from '@/components/ui';
import { useObservationDrafts } from '@/hooks/useObservationDraft';
import type { ObservationDraft, Refusal } from '@/services/sync/queue/draft';
import { longDay } from '@/utils/dates';

import { RefusalButtons } from './RefusalButtons';
import { refusalText, retryTitle } from './wording';

interface RefusedObservationProps {
  draft: ObservationDraft;
  refusal: Refusal;
}

/** It can be edited too, since one child who has moved must not cost the others their note. */
export const RefusedObservation = ({ draft, refusal }: RefusedObservationProps) => {
  const { target, content, finished } = draft;
  const navigation = useNavigation();
  const isInThisRole = useObservationDrafts().some(({ id }) => id === target.id);
  const edit = () =>
    navigation.navigate('ObservationEditor', { childId: target.childId, draftId: target.id });

  return (
    <>
      <InlineMessage text={refusalText(refusal, target)} />
      <Text variant="caption">{longDay(content.observedOn)}</Text>
      <Text selectable>{content.text}</Text>
      <PhotoStrip photos={content.photoUrls} />
      {isInThisRole && <Button compact variant="secondary" title="Edit the note" onPress={edit} />}
      <RefusalButtons target={target} retry={finished ? retryTitle(refusal, target) : null} />
    </>
  );
};
