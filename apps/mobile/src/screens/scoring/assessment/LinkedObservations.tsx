import { QueryView } from '@/components/common';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button, Card, Text } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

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
          observations.map(({ id, observedOn, authorName, type, text, photoUrls }) => (
            <Card key={id}>
              <Text variant="caption">
                {dotted(shortDay(observedOn), authorName, type === 'home' && 'At home')}
              </Text>
              {!!text && <Text>{text}</Text>}
              {photoUrls.length > 0 && <PhotoStrip photos={photoUrls} />}
            </Card>
          ))
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          title="Show more"
          variant="plain"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
};
