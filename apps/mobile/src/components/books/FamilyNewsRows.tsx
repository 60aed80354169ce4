import { useNavigation } from '@react-navigation/native';

import { PrivateImage } from '@/components/photos/PrivateImage';
import { Icon, ListRow, RowGroup } from '@/components/ui';
import { recentDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { FamilyNews } from '@sprout/core';

import { excerptOf } from './pages';

interface FamilyNewsRowsProps {
  news: FamilyNews;
}

export const hasFamilyNews = ({ newBooks = [], newObservations = [] }: FamilyNews): boolean =>
  newBooks.length + newObservations.length > 0;

export const FamilyNewsRows = ({
  news: { newBooks = [], newObservations = [] },
}: FamilyNewsRowsProps) => {
  const navigation = useNavigation();

  return (
    <RowGroup>
      {newBooks.map(({ id, title, childName, publishedAt }) => (
        <ListRow
          key={id}
          icon="book-outline"
          title={title}
          subtitle={dotted('Growth book', childName, recentDay(publishedAt))}
          onPress={() => navigation.navigate('Book', { bookId: id })}
        />
      ))}
      {newObservations.map(({ id, childId, childName, text, photoUrl, observedOn }) => (
        <ListRow
          key={id}
          icon={photoUrl ? undefined : 'eye-outline'}
          leading={
            !!photoUrl && (
              <PrivateImage
                photo={photoUrl}
                className="h-9 w-9 rounded-lg bg-line"
                fallback={<Icon name="image-outline" size={18} />}
              />
            )
          }
          title={excerptOf(text) || 'A new photo'}
          subtitle={dotted('Observation', childName, recentDay(observedOn))}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Growth',
              params: { childId, part: 'observations' },
            })
          }
        />
      ))}
    </RowGroup>
  );
};
