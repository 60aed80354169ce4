import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useWidths } from '@/hooks/useWidths';
import type { Role } from '@sprout/core';

import { RouteScreen } from './RouteScreen';
import { TabBar } from './TabBar';
import { tabsOf } from './tabs';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

interface RoleTabsProps {
  role: Role;
}

export const RoleTabs = ({ role }: RoleTabsProps) => {
  const tabBarPosition = useWidths().laptop ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {tabsOf(role).map(name => (
        <Tab.Screen key={name} name={name}>
          {props => <RouteScreen {...props} role={role} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};
