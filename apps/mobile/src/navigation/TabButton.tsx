import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';

import { TAB_ICONS } from './tabs';
import type { TabName } from './types';

interface TabButtonProps {
  name: TabName;
  active: boolean;
  inRail: boolean;
  unread: number;
  onPress: () => void;
}

/** Five labels share a phone's width, so they keep their size, as the platforms' own do. */
const SMALL = { allowFontScaling: false, style: { fontSize: 11, lineHeight: 14 } };

export const TabButton = ({ name, active, inRail, unread, onPress }: TabButtonProps) => {
  const color = active ? 'action' : 'muted';
  const count = unread > 99 ? '99+' : unread;
  const layout = inRail
    ? `min-h-11 flex-row gap-3 rounded-xl px-3 ${active ? 'bg-action-tint' : ''}`
    : 'min-h-14 flex-1 justify-center gap-0.5';
  return (
    <Pressable
      role="tab"
      aria-label={unread > 0 ? `${name}, ${count} unread` : name}
      aria-selected={active}
      onPress={onPress}
      className={`items-center active:opacity-60 ${layout}`}
    >
      <Icon name={TAB_ICONS[name][active ? 'active' : 'idle']} size={24} color={color} />
      <Text
        variant={inRail ? 'strong' : active ? 'label' : 'caption'}
        color={color}
        {...(inRail ? {} : SMALL)}
      >
        {name}
      </Text>
      {unread > 0 && (
        <View
          className={`min-w-4 items-center rounded-full bg-action px-1 py-px ${inRail ? 'ml-auto' : 'absolute left-1/2 top-1 ml-1'}`}
        >
          <Text variant="label" color="on-action" {...SMALL}>
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
};
