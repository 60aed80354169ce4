import { useNavigation } from '@react-navigation/native';

import { ObserveButton } from '@/components/observations/ObserveButton';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { CheckRow, ListRow, RowGroup } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { ageText } from '@/utils/dates';
import { type Child, childLabels } from '@sprout/core';

interface ChildRowsProps {
  list: Child[];
  /** Neither the children nor their class are archived, so they can be observed. */
  attending: boolean;
  /** When present, the rows are ticked in place of opened. */
  selected: string[] | undefined;
  onSelect: (childIds: string[]) => void;
}

export const ChildRows = ({ list, attending, selected, onSelect }: ChildRowsProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const labelOf = childLabels(list);

  return (
    <RowGroup>
      {list.map(child => {
        const { id } = child;
        const row = {
          title: labelOf(child),
          subtitle: ageText(child.birthDate, today),
          leading: <ChildAvatar child={child} />,
        };
        return selected ? (
          <CheckRow
            key={id}
            {...row}
            checked={selected.includes(id)}
            onChange={checked =>
              onSelect(checked ? [...selected, id] : selected.filter(other => other !== id))
            }
          />
        ) : (
          <ListRow
            key={id}
            {...row}
            onPress={() => navigation.navigate('ChildDetail', { childId: id })}
            actions={attending && <ObserveButton childId={id} name={row.title} />}
          />
        );
      })}
    </RowGroup>
  );
};
