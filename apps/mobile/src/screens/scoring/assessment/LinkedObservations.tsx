import { QueryView } from '@/components/common';
import { ShowMore } from '@/components/common/ShowMore';
import { usePagedList } from '@/hooks/useApiList';
import { ObservationCard } from '@/screens/observations/ObservationCard';
import { bylineOf, PLACE_ICONS } from '@/screens/observations/wording';

interface LinkedObservationsProps {
  childId: string;
  indicatorId: string;
}

export const LinkedObservations = ({ childId, indicatorId }: LinkedObservationsProps) => {
  const query = usePagedList('listObservations', { childId, indicatorId });

  return (
    <>
      <QueryView query={query} empty={{ icon: 'eye-outline', title: 'No linked observations' }}>
        {observations =>
          observations.map(observation => (
            <ObservationCard
              key={observation.id}
              content={observation}
              icon={PLACE_ICONS[observation.type]}
              byline={bylineOf(observation)}
            />
          ))
        }
      </QueryView>
      <ShowMore query={query} />
    </>
  );
};
