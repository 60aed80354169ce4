import { useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { useAreas } from '@/components/quality/usePlaces';
import { firstFew } from '@/components/quality/wording';
import { Badge, Button, ListRow, RowGroup, Text } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import type { Area } from '@sprout/core';

import { AreaSheet } from './areas/AreaSheet';

const ABOUT =
  'A place that is no class, such as the kitchen or the playground. It is inspected and followed up like a class.';

export const AreasScreen = () => {
  const areas = useAreas();
  const teachers = useMembers({ status: 'active', role: 'teacher' }).data;
  const [editing, setEditing] = useState<{ area?: Area }>();

  const teachersOf = ({ memberIds }: Area) =>
    memberIds.length === 0
      ? 'No teacher yet'
      : firstFew(
          (teachers ?? [])
            .filter(each => memberIds.includes(each.userId))
            .map(each => each.displayName)
        );

  return (
    <Screen
      title="Areas"
      onRefresh={areas.refetch}
      footer={<Button title="Add an area" icon="add" onPress={() => setEditing({})} />}
    >
      <QueryView
        query={areas}
        empty={{ icon: 'restaurant-outline', title: 'No areas yet', message: ABOUT }}
      >
        {all => (
          <>
            <RowGroup>
              {[...all]
                .sort((a, b) => Number(a.archived) - Number(b.archived))
                .map(area => (
                  <ListRow
                    key={area.id}
                    title={area.name}
                    subtitle={teachersOf(area)}
                    trailing={area.archived && <Badge text="Archived" />}
                    onPress={() => setEditing({ area })}
                  />
                ))}
            </RowGroup>
            <Text variant="caption" className="px-1">
              To inspect an area, open a checklist in the editor and choose the areas that it is
              for.
            </Text>
          </>
        )}
      </QueryView>
      {editing && <AreaSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
};
