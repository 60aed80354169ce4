import { View } from 'react-native';

import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { Chip, ChipRow } from '@/components/ui';
import { RowText } from '@/components/ui/RowText';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import { ageText } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { type Child, childLabels } from '@sprout/core';

interface ChildChooserProps {
  family: readonly Child[];
  chosen: Child;
  onChoose: (childId: string) => void;
}

/** Says whose growth is shown, and in a family with several children lets the parent switch. */
export const ChildChooser = ({ family, chosen, onChoose }: ChildChooserProps) => {
  const today = useToday();
  const { nameOf } = useClasses();
  const labelOf = childLabels(family);

  return family.length > 1 ? (
    <ChipRow>
      {family.map(child => (
        <Chip
          key={child.id}
          title={labelOf(child)}
          selected={child.id === chosen.id}
          onPress={() => onChoose(child.id)}
        />
      ))}
    </ChipRow>
  ) : (
    <View className="flex-row items-center gap-2.5">
      <ChildAvatar child={chosen} size={44} />
      <RowText
        title={chosen.name}
        subtitle={dotted(nameOf(chosen.classId), ageText(chosen.birthDate, today))}
      />
    </View>
  );
};
