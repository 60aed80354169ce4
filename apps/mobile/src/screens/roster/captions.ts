import { AGE_BAND_LABELS, ROLE_LABELS } from '@/config/labels';
import { countOf, dotted } from '@/utils/wording';
import type { Invite, SchoolClass } from '@sprout/core';

export const childCount = (count: number): string => countOf(count, 'child', 'children');

export const classCaption = (schoolClass: SchoolClass): string =>
  dotted(childCount(schoolClass.childCount), AGE_BAND_LABELS[schoolClass.ageBand]);

export const inviteCaption = ({ role, className, childName }: Invite): string =>
  dotted(ROLE_LABELS[role], className, childName);
