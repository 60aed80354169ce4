import { shifted, type Step } from '@/utils/order';
import { type FormGroup, type FormItem, nameKey } from '@sprout/core';

// Each edit answers a new outline, and leaves every item that it does not touch as it was.

const upsert = <Part extends { id: string }>(parts: Part[], part: Part): Part[] =>
  parts.some(({ id }) => id === part.id)
    ? parts.map(old => (old.id === part.id ? part : old))
    : [...parts, part];

const withoutItem = (group: FormGroup, id: string): FormGroup => ({
  ...group,
  items: group.items.filter(item => item.id !== id),
});

export const putGroup = (groups: FormGroup[], group: FormGroup): FormGroup[] =>
  upsert(groups, group);

/** Adds or changes an item. One that was in another group moves to the end of this one. */
export const putItem = (groups: FormGroup[], groupId: string, item: FormItem): FormGroup[] =>
  groups.map(group =>
    group.id === groupId
      ? { ...group, items: upsert(group.items, item) }
      : withoutItem(group, item.id)
  );

export const dropGroup = (groups: FormGroup[], id: string): FormGroup[] =>
  groups.filter(group => group.id !== id);

export const dropItem = (groups: FormGroup[], id: string): FormGroup[] =>
  groups.map(group => withoutItem(group, id));

export const moveGroup = (groups: FormGroup[], id: string, step: Step): FormGroup[] =>
  shifted(
    groups,
    groups.findIndex(group => group.id === id),
    step
  );

/** One step up or down the page, which at a group's edge leads into the neighbouring group. */
export function moveItem(groups: FormGroup[], id: string, step: Step): FormGroup[] {
  const at = groups.findIndex(group => group.items.some(item => item.id === id));
  const group = groups[at];
  if (!group) return groups;
  const index = group.items.findIndex(item => item.id === id);
  if (group.items[index + step]) {
    return putGroup(groups, { ...group, items: shifted(group.items, index, step) });
  }
  const neighbour = groups[at + step];
  if (!neighbour) return groups;
  const moved = group.items.slice(index, index + 1);
  const items = step === 1 ? [...moved, ...neighbour.items] : [...neighbour.items, ...moved];
  return putGroup(dropItem(groups, id), { ...neighbour, items });
}

/**
 * Gives imported groups and items the ids of those with the same wording, so that a form that was
 * exported, edited in a spreadsheet and imported again still lines up with its earlier records.
 */
export function keepingIds(imported: FormGroup[], current: FormGroup[]): FormGroup[] {
  const groupIds = new Map(current.map(group => [nameKey(group.name), group.id]));
  const unclaimed = new Map<string, { id: string; groupId: string }[]>();
  for (const group of current) {
    for (const { id, text } of group.items) {
      const key = nameKey(text);
      unclaimed.set(key, [...(unclaimed.get(key) ?? []), { id, groupId: group.id }]);
    }
  }
  const claimed = new Map<FormItem, string>();
  const groups = imported.map(group => ({
    ...group,
    id: groupIds.get(nameKey(group.name)) ?? group.id,
  }));
  // The same wording may stand in several groups, so items that stayed in theirs choose first.
  for (const anywhere of [false, true]) {
    for (const group of groups) {
      for (const item of group.items.filter(each => !claimed.has(each))) {
        const matches = unclaimed.get(nameKey(item.text)) ?? [];
        const at = matches.findIndex(match => anywhere || match.groupId === group.id);
        if (at !== -1) matches.splice(at, 1).forEach(match => claimed.set(item, match.id));
      }
    }
  }
  return groups.map(group => ({
    ...group,
    items: group.items.map(item => ({ ...item, id: claimed.get(item) ?? item.id })),
  }));
}
