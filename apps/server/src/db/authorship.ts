import type { Entries, EntryEdit } from '@sprout/core';

/** By user id, the parts of a scored form that hold what that person entered. */
export type Authorship = Record<string, string[]>;

type PartValue = string | number | null | undefined;

/** One score, note or other field of a draft: as it was, as it was sent, and as it is now. */
export interface DraftPart {
  key: string;
  before: PartValue;
  sent: PartValue;
  after: PartValue;
}

const SCORE_PART = 'mark ';

const isFilled = (value: PartValue): boolean => (value ?? '') !== '';

/** The scores, notes and photos of the lines that some edits name. */
export const lineParts = (
  edits: readonly EntryEdit[],
  before: Entries,
  after: Entries
): DraftPart[] =>
  edits.flatMap(({ id, to }) => {
    const [was, now] = [before.get(id), after.get(id)];
    const urls = new Set([...(was?.photoUrls ?? []), ...(now?.photoUrls ?? [])]);
    return [
      ...(['mark', 'note'] as const).map(field => ({
        key: `${field} ${id}`,
        before: was?.[field],
        sent: to[field],
        after: now?.[field],
      })),
      ...Array.from(urls, url => {
        const [had, has] = [was, now].map(entry => entry?.photoUrls.find(each => each === url));
        return { key: `photo ${id} ${url}`, before: had, sent: had ? undefined : has, after: has };
      }),
    ];
  });

/** A value is the work of whoever changed it last, and of anyone who has sent the same since. */
export function creditParts(
  authorship: Authorship,
  userId: string,
  parts: readonly DraftPart[]
): Authorship {
  const replaced = new Set(parts.filter(part => part.before !== part.after).map(part => part.key));
  const entered = parts.filter(part => isFilled(part.after) && part.after === part.sent);
  const next: Authorship = {};
  for (const author of new Set([...Object.keys(authorship), userId])) {
    const keys = (authorship[author] ?? []).filter(key => !replaced.has(key));
    if (author === userId) keys.push(...entered.map(part => part.key));
    if (keys.length > 0) next[author] = [...new Set(keys)];
  }
  return next;
}

export const holdsWorkOfOthers = (authorship: Authorship, userId: string): boolean =>
  Object.keys(authorship).some(author => author !== userId);

/** The people whose scores a form holds. */
export const scorersOf = (authorship: Authorship): string[] =>
  Object.entries(authorship)
    .filter(([, keys]) => keys.some(key => key.startsWith(SCORE_PART)))
    .map(([userId]) => userId);
