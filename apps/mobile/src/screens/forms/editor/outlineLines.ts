import type { FormGroup, FormItem } from '@sprout/core';

/** `first` and `last` tell that the line can move no further up or down. */
type Movable = { first: boolean; last: boolean };

/** One line of the editor's list. It holds no more than it draws, so that it redraws rarely. */
export type OutlineLineData = { key: string; groupId: string } & (
  | ({ type: 'group'; name: string; count: number } & Movable)
  | ({ type: 'item'; item: FormItem } & Movable)
  | { type: 'end'; name: string }
);

export const outlineLines = (groups: FormGroup[]): OutlineLineData[] =>
  groups.flatMap(({ id: groupId, name, items }, at): OutlineLineData[] => {
    const first = at === 0;
    const last = at === groups.length - 1;
    return [
      { key: `group ${groupId}`, type: 'group', groupId, name, count: items.length, first, last },
      ...items.map((item, index) => ({
        key: `item ${item.id}`,
        type: 'item' as const,
        groupId,
        item,
        first: first && index === 0,
        last: last && index === items.length - 1,
      })),
      { key: `end ${groupId}`, type: 'end', groupId, name },
    ];
  });
