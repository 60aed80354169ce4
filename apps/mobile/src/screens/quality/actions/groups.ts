import type { ActionItem } from '@sprout/core';

/** The times that one item of one template was low in one class. */
export interface ActionGroup {
  id: string;
  /** Newest first. */
  items: ActionItem[];
  latest: ActionItem;
  /** The earliest of its due dates. */
  dueOn: string;
  late: boolean;
}

export const groupOfOne = (item: ActionItem): ActionGroup => ({
  id: item.id,
  items: [item],
  latest: item,
  dueOn: item.dueOn,
  late: item.late,
});

/** Takes open items in the server's order, earliest first, and puts the most pressing group first. */
export function groupRepeats(items: readonly ActionItem[]): ActionGroup[] {
  const groups = new Map<string, ActionGroup>();
  for (const item of [...items].reverse().sort((a, b) => b.raisedOn.localeCompare(a.raisedOn))) {
    const key = JSON.stringify([item.classId, item.templateId, item.itemId]);
    const group = groups.get(key);
    if (!group) {
      groups.set(key, groupOfOne(item));
      continue;
    }
    group.items.push(item);
    group.late ||= item.late;
    if (item.dueOn < group.dueOn) group.dueOn = item.dueOn;
  }
  return [...groups.values()].sort((a, b) => a.dueOn.localeCompare(b.dueOn));
}
