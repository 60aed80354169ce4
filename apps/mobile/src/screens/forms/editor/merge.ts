import { TEMPLATE_KIND_LABELS } from '@/components/forms/kinds';
import { AGE_BAND_LABELS } from '@/config/labels';
import { type FormGroup, type FormItem, mergeEdit, sameValue } from '@sprout/core';

import type { Details } from './details';

/** All that the editor can change in a form. */
export interface FormContent {
  details: Details;
  groups: FormGroup[];
}

/** What both began from, and what each made of it. */
interface Sides<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

/** Asks the user about one clash. */
export type KeepsMine = (what: string, theirs: string, mine: string) => Promise<boolean>;

type PlacedItem = FormItem & { groupId: string };

const FIELD_NAMES: Record<keyof Details | keyof PlacedItem, string> = {
  name: 'Name',
  description: 'Description',
  kind: 'Kind',
  ageBand: 'Age band',
  levels: 'Levels',
  areaIds: 'Areas',
  visitEvery: 'Visit every',
  id: 'Id',
  groupId: 'Place',
  text: 'Wording',
  guidance: 'Guidance',
  subgroup: 'Middle level',
  atHome: 'Try at home',
  maxScore: 'Maximum score',
  critical: 'Critical',
};

const across = <From, To>(
  { base, mine, theirs }: Sides<From>,
  get: (side: From) => To
): Sides<To> => ({
  base: get(base),
  mine: get(mine),
  theirs: get(theirs),
});

const byId = <Part extends { id: string }>(parts: Part[]): Map<string, Part> =>
  new Map(parts.map(part => [part.id, part]));

/** Lays the ids that only `other` has into `order`, each after the one that it follows there. */
function interleaved(order: string[], other: string[]): string[] {
  const merged = [...order];
  other.forEach((id, at) => {
    if (!merged.includes(id)) merged.splice(merged.indexOf(other[at - 1] ?? '') + 1, 0, id);
  });
  return merged;
}

class Merge {
  /** What stands for a stored value in a question. */
  private readonly labels = new Map<unknown, string>([
    ...Object.entries({ ...TEMPLATE_KIND_LABELS, ...AGE_BAND_LABELS }),
    [true, 'Yes'],
  ]);

  constructor(private readonly keepsMine: KeepsMine) {}

  private readonly shown = (value: unknown): string =>
    Array.isArray(value)
      ? value.map(this.shown).join('\n')
      : (this.labels.get(value) ?? String(value ?? ''));

  /** The side that changed it. If both did, the one that the user chooses. */
  private async value<Value>(
    { base, mine, theirs }: Sides<Value>,
    what: string,
    show = this.shown
  ): Promise<Value> {
    if (sameValue(mine, base)) return theirs;
    if (sameValue(theirs, base) || sameValue(theirs, mine)) return mine;
    return (await this.keepsMine(what, show(theirs), show(mine))) ? mine : theirs;
  }

  private async fields<Part extends object>(sides: Sides<Part>, owner = ''): Promise<Part> {
    const merged: Record<string, unknown> = {};
    for (const field of Object.keys({ ...sides.theirs, ...sides.mine }) as (keyof Part &
      keyof typeof FIELD_NAMES)[]) {
      const value = await this.value(
        across(sides, side => side[field]),
        FIELD_NAMES[field] + owner
      );
      if (value !== undefined) merged[field] = value;
    }
    return merged as Part;
  }

  private item({
    base,
    mine,
    theirs,
  }: Sides<PlacedItem | undefined>): Promise<PlacedItem | undefined> {
    const name = `“${(base ?? mine)?.text}”`;
    if (mine && theirs)
      return this.fields({ base: base ?? ({} as PlacedItem), mine, theirs }, ` of ${name}`);
    return this.value({ base, mine, theirs }, name, item =>
      item ? `Changed: ${(item as PlacedItem).text}` : 'Removed'
    );
  }

  /** Every id of either side, in the order of the side that reordered. */
  private async order(sides: Sides<{ id: string }[]>, what: string): Promise<string[]> {
    const ids = across(sides, parts => parts.map(part => part.id));
    const shared = across(ids, own =>
      own.filter(id => [ids.base, ids.mine, ids.theirs].every(side => side.includes(id)))
    );
    const mineLeads =
      (await this.value(shared, what)) === shared.mine || sameValue(shared.mine, shared.theirs);
    return mineLeads ? interleaved(ids.mine, ids.theirs) : interleaved(ids.theirs, ids.mine);
  }

  async details(sides: Sides<Details>): Promise<Details> {
    const { base, mine, theirs } = across(sides, ({ areaIds }) => ({ areaIds }));
    const areas = mergeEdit(theirs, mine, base).merged;
    return this.fields(across(sides, details => ({ ...details, ...areas })));
  }

  async groups(sides: Sides<FormGroup[]>): Promise<FormGroup[]> {
    const groups = across(sides, byId);
    const items = across(sides, side =>
      byId(side.flatMap(group => group.items.map(item => ({ ...item, groupId: group.id }))))
    );
    for (const { id, name } of [...sides.theirs, ...sides.mine]) this.labels.set(id, name);
    for (const { id, text } of items.base.values()) this.labels.set(id, text);

    const kept = new Map<string, PlacedItem | undefined>();
    for (const id of new Set([...items.mine.keys(), ...items.theirs.keys()])) {
      kept.set(id, await this.item(across(items, side => side.get(id))));
    }

    // A group lasts as long as it has an item, even if one side removed it.
    const merged: FormGroup[] = [];
    for (const id of await this.order(sides, 'Order')) {
      const group = across(groups, side => side.get(id));
      const names = across(group, side => (side ?? group.base)?.name);
      const order = await this.order(
        across(group, side => side?.items ?? []),
        `Order in “${this.shown(id)}”`
      );
      const own = order.flatMap(itemId => {
        const { groupId, ...item } = kept.get(itemId) ?? {};
        return groupId === id ? [item as FormItem] : [];
      });
      if (own.length === 0) continue;
      merged.push({
        id,
        name: (await this.value(names, `Name of “${names.base}”`)) ?? '',
        items: own,
      });
    }
    return merged;
  }
}

/** One form with both people's changes. Where both changed one thing, the user is asked. */
export async function mergeForms(
  sides: Sides<FormContent>,
  keepsMine: KeepsMine
): Promise<FormContent> {
  const merge = new Merge(keepsMine);
  return {
    details: await merge.details(across(sides, side => side.details)),
    groups: await merge.groups(across(sides, side => side.groups)),
  };
}
