import type { IconName } from '@/components/ui';
import { dotted } from '@/utils/wording';
import type { Observation } from '@sprout/core';

export const PLACE_ICONS: Record<Observation['type'], IconName> = {
  school: 'school-outline',
  home: 'home-outline',
};

export const bylineOf = ({ type, authorName }: Observation): string =>
  dotted(type === 'home' ? 'At home' : 'At kindergarten', authorName);
