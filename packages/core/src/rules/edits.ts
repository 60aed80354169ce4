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

/** Lists of ids or addresses merge by what was added and removed, so they never clash. */
export const isIdList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every(each => typeof each === 'string');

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
    if (isIdList(stored) && isIdList(seen) && isIdList(sent)) {
      const [before, after] = [new Set(seen), new Set(sent)];
      const kept = stored.filter(id => after.has(id) || !before.has(id));
      merged[field] = [...new Set([...kept, ...sent.filter(id => !before.has(id))])];
    } else clashes.push({ field, stored: stored ?? null });
  }
  return { merged, clashes };
}
