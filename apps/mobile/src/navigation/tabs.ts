import type { IconName } from '@/components/ui';
import type { Role } from '@sprout/core';

import type { TabName } from './types';

export const TAB_ICONS: Record<TabName, { active: IconName; idle: IconName }> = {
  Home: { active: 'home', idle: 'home-outline' },
  Quality: { active: 'ribbon', idle: 'ribbon-outline' },
  Children: { active: 'people', idle: 'people-outline' },
  Growth: { active: 'leaf', idle: 'leaf-outline' },
  Messages: { active: 'chatbubbles', idle: 'chatbubbles-outline' },
  Resources: { active: 'library', idle: 'library-outline' },
  Me: { active: 'person', idle: 'person-outline' },
};

const OWN_TAB: Record<Role, TabName> = {
  principal: 'Quality',
  teacher: 'Children',
  parent: 'Growth',
};

export const tabsOf = (role: Role): TabName[] => [
  'Home',
  OWN_TAB[role],
  'Messages',
  'Resources',
  'Me',
];
