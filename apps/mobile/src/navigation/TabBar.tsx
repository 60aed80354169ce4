import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';

import { TAB_ICONS } from './tabs';
import type { TabName } from './types';

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => (
  <View
    role="navigation"
    className="border-t border-line bg-card"
    style={{ paddingBottom: insets.bottom }}
  >
    <View role="tablist" className="w-full max-w-page flex-row self-center">
      {state.routes.map((route, index) => {
        const active = index === state.index;
        const icons = TAB_ICONS[route.name as TabName];
        const color = active ? 'action' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={active}
            onPress={() => navigation.navigate(route.name, route.params)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
          >
            <Icon name={active ? icons.active : icons.idle} size={24} color={color} />
            {/* Five labels share the width, so they keep their size, as the platforms' own do. */}
            <Text
              variant={active ? 'label' : 'caption'}
              color={color}
              allowFontScaling={false}
              style={{ fontSize: 11, lineHeight: 14 }}
            >
              {route.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  </View>
);
