import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  title: string;
  onPress: () => void;
  selected?: boolean;
  /** Shown after the title. */
  icon?: IconName;
  /** The spoken name, where the title alone would be unclear. */
  label?: string;
}

export const Chip = ({ title, onPress, selected = false, icon, label = title }: ChipProps) => {
  const ink = selected ? 'action' : 'ink';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-current={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-72 justify-center rounded-full active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-[18px] border px-3.5 py-1 ${selected ? 'border-action bg-action-tint' : 'border-line bg-card'}`}
      >
        <Text variant="label" color={ink} className="shrink">
          {title}
        </Text>
        {icon && <Icon name={icon} size={14} color={ink} />}
      </View>
    </Pressable>
  );
};
