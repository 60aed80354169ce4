/** At four bytes a character, this stays under the 255 bytes that file systems allow. */
const LONGEST_NAME = 60;

/** A name that every system can store, from a title that users may have typed. */
export function fileName(title: string, extension: string): string {
  const plain = title.replace(/[\p{Cc}\s/\\:*?"<>|%#]+/gu, ' ').replace(/^[. ]+/, '');
  return `${[...plain].slice(0, LONGEST_NAME).join('').trim() || 'Sprout'}.${extension}`;
}
