import type { TermCounts } from '@sprout/core';

export function totalOf(classes: readonly TermCounts[]): TermCounts {
  const sum = (field: keyof TermCounts): number =>
    classes.reduce((total, each) => total + each[field], 0);
  return {
    childCount: sum('childCount'),
    submitted: sum('submitted'),
    drafts: sum('drafts'),
    excused: sum('excused'),
  };
}
