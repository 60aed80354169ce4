import type { IconName } from '@/components/ui';
import { dotted } from '@/utils/wording';
import type { Observation } from '@sprout/core';

export const PLACE_ICONS: Record<Observation['type'], IconName> = {
  school: 'school-outline',
  home: 'home-outline',
};

export const bylineOf = ({ type, authorName }: Observation): string =>
  dotted(type === 'home' ? 'At home' : 'At kindergarten', authorName);

/** "Amara and 29 more". */
export const groupLabel = (firstName: string, count: number): string =>
  count > 1 ? `${firstName} and ${count - 1} more` : firstName;
