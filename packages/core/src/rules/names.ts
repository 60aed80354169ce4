import { longDay } from './calendar';
import { nameKey } from './text';

const chinese = new Intl.Collator('zh', { numeric: true });

const isChinese = (name: string): number => Number(/^[\u3400-\u9fff]/.test(name));

/** The order of a register: alphabets first, then Chinese by pinyin. Class 2 precedes Class 10. */
export const compareNames = (a: string, b: string): number =>
  isChinese(a) - isChinese(b) || chinese.compare(a, b);

interface Named {
  id: string;
  name: string;
}

/** The ids of the items that share a key, in order of id, for any one of them. */
function twinFinder<T extends Named>(items: readonly T[], keyOf: (item: T) => string) {
  const groups = new Map<string, Set<string>>();
  for (const item of items)
    groups.set(keyOf(item), (groups.get(keyOf(item)) ?? new Set<string>()).add(item.id));
  return (item: T): string[] => [...(groups.get(keyOf(item)) ?? [])].sort();
}

/**
 * Makes the function that names any of these items. Namesakes get their detail in brackets, and a
 * number too if that is also the same.
 */
export function tellApart<T extends Named>(
  items: readonly T[],
  detailOf: (item: T) => string
): (item: T) => string {
  const namesakesOf = twinFinder(items, ({ name }) => nameKey(name));
  const shared = items.filter(item => namesakesOf(item).length > 1);
  const doublesOf = twinFinder(shared, item => `${nameKey(item.name)} ${detailOf(item)}`);
  return item => {
    if (namesakesOf(item).length < 2) return item.name;
    const doubles = doublesOf(item);
    const number = doubles.length > 1 ? `, no. ${doubles.indexOf(item.id) + 1}` : '';
    return `${item.name} (${detailOf(item)}${number})`;
  };
}

/** Names each of these children, as "Mia Chen (born 4 March 2022)" where two share a name. */
export const childLabels = <T extends Named & { birthDate: string }>(
  children: readonly T[]
): ((child: T) => string) => tellApart(children, ({ birthDate }) => `born ${longDay(birthDate)}`);

/** Names each of these classes, as "Maple (large)" where two share a name. */
export const classLabels = <T extends Named & { ageBand: string }>(
  classes: readonly T[]
): ((schoolClass: T) => string) => tellApart(classes, ({ ageBand }) => ageBand);
