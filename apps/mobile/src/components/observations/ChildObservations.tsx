import { useNavigation } from '@react-navigation/native';

import { PagedList } from '@/components/common';
import { Button } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useIndicators } from '@/hooks/useIndicators';
import { useObservationDrafts } from '@/hooks/useObservationDraft';
import type { Observation } from '@sprout/core';

import { DeleteObservation } from './DeleteObservation';
import { DraftCard } from './DraftCard';
import { HomeSharing } from './HomeSharing';
import { IndicatorTags } from './IndicatorTags';
import { ObservationCard } from './ObservationCard';
import { useTakesRecords } from './useTakesRecords';
import { bylineOf, PLACE_ICONS } from './wording';

interface ChildObservationsProps {
  childId: string;
}

export const ChildObservations = ({ childId }: ChildObservationsProps) => {
  const navigation = useNavigation();
  const atHome = useCan('observation.writeHome');
  const takesRecords = useTakesRecords(childId);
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
      corner={<DeleteObservation observation={observation} />}
    >
      <IndicatorTags texts={textsOf(observation.indicatorIds)} />
      {observation.type === 'home' && <HomeSharing observation={observation} />}
    </ObservationCard>
  );

  return (
    <PagedList
      cards
      query={query}
      header={
        <>
          {takesRecords && (
            <Button
              icon="add"
              title={atHome ? 'Add a home observation' : 'New observation'}
              onPress={() => navigation.navigate('ObservationEditor', { childId })}
            />
          )}
          {drafts.map(draft => (
            <DraftCard key={draft.id} draft={draft} />
          ))}
        </>
      }
      empty={{
        icon: 'eye-outline',
        title: drafts.length > 0 ? 'Nothing shared yet' : 'No observations yet',
        message: takesRecords ? 'A sentence or a photo is enough to keep a moment.' : undefined,
      }}
      renderItem={card}
    />
  );
};
