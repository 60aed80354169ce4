/** A field that somebody else has changed since the edit's author saw it. */
export interface Clash {
  field: string;
  stored: unknown;
}

type Fields = Record<string, unknown>;

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Equality of JSON values, in which a missing value is null and the order of keys is nothing. */
export const sameValue = (one: unknown, other: unknown): boolean =>
  isObject(one) && isObject(other)
    ? Object.keys({ ...one, ...other }).every(key => sameValue(one[key], other[key]))
    : (one ?? null) === (other ?? null);

/** An id or address, or a run of days such as a holiday. */
type Member = string | { from: string; to: string };

const isMember = (value: unknown): value is Member =>
  typeof value === 'string' || (isObject(value) && 'from' in value && 'to' in value);

/** Such lists merge by what was added and removed, so they never clash. */
export const isSet = (value: unknown): value is Member[] =>
  Array.isArray(value) && value.every(isMember);

const keyOf = (member: Member): string =>
  typeof member === 'string' ? member : `${member.from}/${member.to}`;

export function isAmong(list: readonly Member[]): (member: Member) => boolean {
  const keys = new Set(list.map(keyOf));
  return member => keys.has(keyOf(member));
}

export const unionOf = (...lists: Member[][]): Member[] => [
  ...new Map(lists.flat().map(member => [keyOf(member), member])).values(),
];

/** Lays an edit over a record, given in `was` the values that its author saw. */
export function mergeEdit(
  record: Fields,
  edit: Fields,
  was: Fields
): { merged: Fields; clashes: Clash[] } {
  const merged = { ...edit };
  const clashes: Clash[] = [];
  for (const [field, sent] of Object.entries(edit)) {
    if (sent === undefined || !Object.hasOwn(was, field)) continue;
    const [stored, seen] = [record[field], was[field]];
    if (sameValue(stored, seen) || sameValue(stored, sent)) continue;
    if (isSet(stored) && isSet(seen) && isSet(sent)) {
      const [before, after] = [isAmong(seen), isAmong(sent)];
      const kept = stored.filter(member => after(member) || !before(member));
      merged[field] = unionOf(
        kept,
        sent.filter(member => !before(member))
      );
    } else clashes.push({ field, stored: stored ?? null });
  }
  return { merged, clashes };
}
