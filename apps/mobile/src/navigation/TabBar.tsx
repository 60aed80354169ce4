import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import WIDTHS from '@/config/widths.json';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWidths } from '@/hooks/useWidths';
import { useMembership } from '@/store/session';

import { TabButton } from './TabButton';
import type { TabName } from './types';

const POLL_MS = 60_000;

/** Along the bottom of a phone, and down the side of a laptop. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { laptop } = useWidths();
  const { kindergartenId } = useMembership();
  const unread = useApiQuery(
    'getHome',
    { kindergartenId },
    { pollMs: POLL_MS, select: home => home.unreadMessages }
  );

  return (
    <View
      role="navigation"
      className={`border-line bg-card ${laptop ? 'border-r' : 'border-t'}`}
      style={
        laptop ? { width: WIDTHS.rail, paddingTop: insets.top } : { paddingBottom: insets.bottom }
      }
    >
      <View
        role="tablist"
        aria-orientation={laptop ? 'vertical' : 'horizontal'}
        className={laptop ? 'gap-1 p-3' : 'w-full max-w-page flex-row self-center'}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            active={index === state.index}
            inRail={laptop}
            unread={(route.name === 'Messages' && unread.data) || 0}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
};
