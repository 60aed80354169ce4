/** The tags of a resource's text that start a line of their own. */
export const BLOCK_TAGS = [
  'p',
  'br',
  'hr',
  'h1',
  'h2',
  'h3',
  'h4',
  'ul',
  'ol',
  'li',
  'blockquote',
  'table',
  'thead',
  'tbody',
  'tr',
  'th',
  'td',
];

const BLOCK_EDGE = new RegExp(`(</?(?:${BLOCK_TAGS.join('|')})(?: /)?>)`);

/** Cleaned HTML without the space around its blocks, so that each line break left is one to show. */
export const withoutBlockSpacing = (html: string): string =>
  html
    .split(BLOCK_EDGE)
    .map(part => part.trim())
    .join('');

/** Cleaned HTML as its author typed it: `&`, `<` and `>` stand for themselves wherever they can. */
export const asTyped = (html: string): string =>
  html.replace(/&gt;|&lt;(?=[\s\d])|&amp;(?![#\w])/g, entity =>
    entity === '&gt;' ? '>' : entity === '&lt;' ? '<' : '&'
  );
