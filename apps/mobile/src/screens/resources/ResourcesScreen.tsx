import { useEffect, useState } from 'react';

import { PagedList, Screen } from '@/components/common';
import { Button, Chip, ChipRow, Field, ListRow } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { LIMITS } from '@sprout/core';

import { useCategories } from './useCategories';

const TYPING_PAUSE_MS = 250;

export const ResourcesScreen = ({ navigation }: RouteProps<'Resources'>) => {
  const { kindergartenId } = useMembership();
  const isStaff = useCan('resource.write');
  const categories = useCategories();
  const [chosen, setChosen] = useState<string>();
  // A category ends with its last resource.
  const category = categories.find(name => name === chosen);
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim() || undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const query = usePagedList(
    'listResources',
    { kindergartenId, category, q, brief: true },
    { keepPrevious: true }
  );
  const add = () => navigation.navigate('ResourceEditor');

  return (
    <Screen
      title="Resources"
      scroll={false}
      action={
        isStaff && (
          <Button
            compact
            variant="plain"
            icon="add"
            title="New"
            label="New resource"
            onPress={add}
          />
        )
      }
      toolbar={
        <>
          <Field
            label="Search resources"
            hideLabel
            icon="search"
            placeholder="Search"
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            maxLength={LIMITS.name}
            value={typed}
            onChangeText={setTyped}
          />
          {categories.length > 0 && (
            <ChipRow scroll>
              <Chip title="All" selected={!category} onPress={() => setChosen(undefined)} />
              {categories.map(name => (
                <Chip
                  key={name}
                  title={name}
                  selected={name === category}
                  onPress={() => setChosen(name)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
    >
      <PagedList
        query={query}
        empty={
          q
            ? {
                icon: 'search-outline',
                title: 'Nothing found',
                message: category ? 'Try another word, or look in All.' : 'Try another word.',
              }
            : {
                icon: 'library-outline',
                title: 'No resources yet',
                message: isStaff
                  ? 'Tap New to share an article or a file with families and colleagues.'
                  : 'Articles and files from the kindergarten will appear here.',
              }
        }
        renderItem={resource => (
          <ListRow
            icon={resource.fileUrl ? 'document-attach-outline' : 'reader-outline'}
            title={resource.title}
            subtitle={dotted(resource.category, shortDay(resource.createdAt), resource.fileName)}
            onPress={() => navigation.navigate('Resource', { resourceId: resource.id })}
          />
        )}
      />
    </Screen>
  );
};
