import type { Choice } from '@/components/ui';
import { AGE_BAND_LABELS } from '@/config/labels';
import { countOf, dotted } from '@/utils/wording';
import type { SchoolClass } from '@sprout/core';

export const childCount = (count: number): string => countOf(count, 'child', 'children');

export const classCaption = (schoolClass: SchoolClass): string =>
  dotted(childCount(schoolClass.childCount), AGE_BAND_LABELS[schoolClass.ageBand]);

/** Classes to put children in, each with its headcount. */
export const classChoices = (classes: SchoolClass[]): Choice[] =>
  classes.map(each => ({ value: each.id, label: each.name, hint: classCaption(each) }));
