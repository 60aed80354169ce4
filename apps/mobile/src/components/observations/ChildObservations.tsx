import { useNavigation } from '@react-navigation/native';

import { PagedList } from '@/components/common';
import { DeleteOwn } from '@/components/common/DeleteOwn';
import { Button } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useIndicators } from '@/hooks/useIndicators';
import { useObservationDrafts } from '@/hooks/useObservationDraft';
import { useMembership } from '@/store/session';
import type { Observation } from '@sprout/core';

import { DraftCard } from './DraftCard';
import { IndicatorTags } from './IndicatorTags';
import { ObservationCard } from './ObservationCard';
import { bylineOf, PLACE_ICONS } from './wording';

interface ChildObservationsProps {
  childId: string;
}

export const ChildObservations = ({ childId }: ChildObservationsProps) => {
  const navigation = useNavigation();
  const { role, userId } = useMembership();
  const query = usePagedList('listObservations', { childId });
  const { textsOf } = useIndicators(childId);
  // The server may have stored one whose answer has not reached the queue yet.
  const drafts = useObservationDrafts(childId).filter(
    draft => !query.data?.some(({ id }) => id === draft.id)
  );

  const card = (observation: Observation) => (
    <ObservationCard
      content={observation}
      icon={PLACE_ICONS[observation.type]}
      byline={bylineOf(observation)}
      corner={
        observation.authorId === userId && (
          <DeleteOwn
            operation="deleteObservation"
            id={observation.id}
            storedAt={observation.createdAt}
          />
        )
      }
    >
      <IndicatorTags texts={textsOf(observation.indicatorIds)} />
    </ObservationCard>
  );

  return (
    <PagedList
      cards
      query={query}
      header={
        <>
          <Button
            icon="add"
            title={role === 'parent' ? 'Add a home observation' : 'New observation'}
            onPress={() => navigation.navigate('ObservationEditor', { childId })}
          />
          {drafts.map(draft => (
            <DraftCard key={draft.id} childId={childId} draft={draft} />
          ))}
        </>
      }
      empty={{
        icon: 'eye-outline',
        title: drafts.length > 0 ? 'Nothing shared yet' : 'No observations yet',
        message: 'A sentence or a photo is enough to keep a moment.',
      }}
      renderItem={card}
    />
  );
};
