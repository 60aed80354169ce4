import { View } from 'react-native';

import { Button, Chip, ChipRow, InlineMessage, Text } from '@/components/ui';
import { useClasses } from '@/hooks/useClasses';

interface ClassTicksProps {
  value: string[];
  onChange: (classIds: string[]) => void;
  error?: string;
}

export const ClassTicks = ({ value, onChange, error }: ClassTicksProps) => {
  const { open } = useClasses();
  const all = open.every(({ id }) => value.includes(id));

  return (
    <View role="group" aria-label="Classes" className="gap-1.5">
      <View className="-my-1.5 flex-row items-center justify-between">
        <Text variant="strong">Classes</Text>
        {open.length > 1 && (
          <Button
            title={all ? 'Clear' : 'Select all'}
            variant="plain"
            compact
            onPress={() => onChange(all ? [] : open.map(({ id }) => id))}
          />
        )}
      </View>
      <InlineMessage text={error} />
      {open.length === 0 && <Text color="muted">Add a class from Home first.</Text>}
      <ChipRow>
        {open.map(({ id, name }) => {
          const chosen = value.includes(id);
          return (
            <Chip
              key={id}
              title={name}
              selected={chosen}
              icon={chosen ? 'checkmark' : 'add'}
              onPress={() =>
                onChange(chosen ? value.filter(other => other !== id) : [...value, id])
              }
            />
          );
        })}
      </ChipRow>
    </View>
  );
};
