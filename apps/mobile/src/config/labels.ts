import type { Choice } from '@/components/ui';
import type { AgeBand, Child, Role } from '@sprout/core';

export const ROLE_LABELS: Record<Role, string> = {
  teacher: 'Teacher',
  parent: 'Parent',
  principal: 'Principal',
};

export const AGE_BAND_LABELS: Record<AgeBand, string> = {
  small: 'Small (3–4)',
  middle: 'Middle (4–5)',
  large: 'Large (5–6)',
};

export const SEX_LABELS: Record<Child['sex'], string> = {
  female: 'Girl',
  male: 'Boy',
  unspecified: 'Not stated',
};

export const choicesOf = <Value extends string>(labels: Record<Value, string>): Choice<Value>[] =>
  (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));

/** Classes, children or anything else with a name, as a picker's options. */
export const namedChoices = (records: { id: string; name: string }[]): Choice[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));
