import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { Role } from '@sprout/core';

import { RouteScreen } from './RouteScreen';
import { TabBar } from './TabBar';
import { tabsOf } from './tabs';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

interface RoleTabsProps {
  role: Role;
}

export const RoleTabs = ({ role }: RoleTabsProps) => (
  <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
    {tabsOf(role).map(name => (
      <Tab.Screen key={name} name={name}>
        {props => <RouteScreen {...props} role={role} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);
