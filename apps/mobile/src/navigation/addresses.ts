import type { LinkingOptions } from '@react-navigation/native';

import { ROUTES } from './routes';
import { TAB_ICONS } from './tabs';
import type { RouteName, StackName, StackParams } from './types';

const names = Object.keys(ROUTES) as RouteName[];
const pathsOf = (list: RouteName[]) =>
  Object.fromEntries(list.map(name => [name, ROUTES[name].path]));

export const STACK_NAMES = names.filter((name): name is StackName => !(name in TAB_ICONS));

/** Gives each screen an address, `/app/<path>` on the web and `sprout://app/<path>` on a phone. */
export const ADDRESSES: LinkingOptions<StackParams> = {
  prefixes: ['sprout://'],
  config: {
    path: 'app',
    // A screen that is opened by its address still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(names.filter(name => name in TAB_ICONS)) },
      ...pathsOf(STACK_NAMES),
    },
  },
};
