import { QueryView } from '@/components/common';
import { ShowMore } from '@/components/common/ShowMore';
import { ObservationCard } from '@/components/observations/ObservationCard';
import { bylineOf, PLACE_ICONS } from '@/components/observations/wording';
import { Sheet, Text } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';

interface LinkedObservationsProps {
  childId: string;
  indicatorId: string;
  subject: string;
  onClose: () => void;
}

export const LinkedObservations = ({
  childId,
  indicatorId,
  subject,
  onClose,
}: LinkedObservationsProps) => {
  const query = usePagedList('listObservations', { childId, indicatorId });

  return (
    <Sheet visible title="Observations" onClose={onClose}>
      <Text color="muted">{subject}</Text>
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
    </Sheet>
  );
};
