import { type ActionItem, actionTitle, instructionOf } from '@sprout/core';

/** The times that one item of one template was low in one place, or one action added by hand. */
export interface ActionGroup {
  id: string;
  /** Newest first. */
  items: ActionItem[];
  latest: ActionItem;
  /** The latest with the group's newest instruction and owner, and its earliest due date. */
  shown: ActionItem;
  title: string;
}

export function groupOf(latest: ActionItem, earlier: readonly ActionItem[] = []): ActionGroup {
  const items = [latest, ...earlier];
  const { assigneeId, assigneeName } = items.find(item => item.assigneeId) ?? latest;
  const shown = {
    ...latest,
    assigneeId,
    assigneeName,
    text: items.find(instructionOf)?.text ?? latest.text,
    dueOn: items.map(item => item.dueOn).sort()[0]!,
    late: items.some(item => item.late),
    critical: items.some(item => item.critical),
  };
  return { id: latest.id, items, latest, shown, title: actionTitle(shown) };
}

/** Takes open items, and puts critical groups first and then the earliest due. */
export function groupRepeats(items: readonly ActionItem[]): ActionGroup[] {
  const groups = new Map<string, ActionItem[]>();
  for (const item of [...items].reverse().sort((a, b) => b.raisedOn.localeCompare(a.raisedOn))) {
    const key = JSON.stringify([item.classId, item.templateId, item.itemId ?? item.id]);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return Array.from(groups.values(), ([latest, ...earlier]) => groupOf(latest!, earlier))
    .reverse()
    .sort(
      ({ shown: a }, { shown: b }) =>
        Number(b.critical) - Number(a.critical) || a.dueOn.localeCompare(b.dueOn)
    );
}
