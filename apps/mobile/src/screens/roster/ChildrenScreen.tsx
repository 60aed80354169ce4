import { PendingScreen } from '@/components/common';
import { Chip, ChipRow } from '@/components/ui';
import { useClasses } from '@/hooks/useClasses';
import type { RouteProps } from '@/navigation/types';
import { dotted } from '@/utils/wording';

import { ClassRoster } from './ClassRoster';

export const ChildrenScreen = ({ route, navigation }: RouteProps<'Children'>) => {
  const { query, all, open } = useClasses();
  const classes = [...open, ...all.filter(({ archived }) => archived)];
  const shown = classes.find(({ id }) => id === route.params?.classId) ?? classes[0];

  if (!shown) {
    return (
      <PendingScreen
        title="Children"
        query={query}
        empty={{
          icon: 'people-outline',
          title: 'You have no class yet',
          message: 'Ask the principal to add you to one.',
        }}
      />
    );
  }

  return (
    <ClassRoster
      key={shown.id}
      schoolClass={shown}
      title="Children"
      toolbar={
        <ChipRow scroll>
          {classes.map(({ id, name, archived }) => (
            <Chip
              key={id}
              title={dotted(name, archived && 'archived')}
              selected={id === shown.id}
              onPress={() => navigation.setParams({ classId: id })}
            />
          ))}
        </ChipRow>
      }
    />
  );
};
