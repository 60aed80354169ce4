/** Text without its letter case or width, for searching and sorting in any script. */
export const foldText = (text: string): string =>
  text.normalize('NFKC').toUpperCase().toLowerCase().replace(/ς/g, 'σ');

/** The form in which names that differ only in case or spacing are equal. */
export const nameKey = (name: string): string => foldText(name).replace(/\s+/g, '');
