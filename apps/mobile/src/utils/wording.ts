/** "1 child", "2 children". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** Joins the parts that are present: "Sunflower · 4 y 7 m". */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** The first letters of a name's first and last words. */
export const initialsOf = (name: string): string => {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => word.match(/\p{L}\p{M}*|\p{N}/u)?.[0])
    .filter(Boolean);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
};
