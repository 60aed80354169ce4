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

export const ARTICLE_TAGS = [...BLOCK_TAGS, 'b', 'strong', 'i', 'em', 'u', 's', 'code', 'a'];

// Each attribute must have a value, so that "age<a year and weight>9" is no tag.
const NAME = `/?(?:${ARTICLE_TAGS.join('|')})`;
const ATTRIBUTE = String.raw`\s+[\w:-]+\s*=`;
const VALUE = String.raw`\s*(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+)`;
const END = String.raw`\s*/?>`;
const AFTER_BRACKET = `${NAME}(?:${ATTRIBUTE}${VALUE})*${END}`;
const AFTER_AMPERSAND = String.raw`#?\w+;`;

const TAG = new RegExp(`<${AFTER_BRACKET}`, 'gi');
const LONE_MARK = new RegExp(`<(?!${AFTER_BRACKET})|&(?!${AFTER_AMPERSAND})`, 'gi');
const NEEDLESS_ENTITY = new RegExp(
  `&lt;(?!${NAME}(?:${ATTRIBUTE}|${END}))|&amp;(?!${AFTER_AMPERSAND})`,
  'gi'
);

/** Typed text as HTML: a `<` that opens no allowed tag, and a `&` that opens no entity, stay text. */
export const escapeLoneMarks = (typed: string): string =>
  typed.replace(LONE_MARK, mark => (mark === '<' ? '&lt;' : '&amp;'));

/** Cleaned HTML as its author typed it: `&`, `<` and `>` stand for themselves wherever they can. */
export const asTyped = (html: string): string =>
  html
    .split(/(<[^>]*>)/)
    .map((part, index) =>
      index % 2 === 1
        ? part
        : part
            .replaceAll('&gt;', '>')
            .replace(NEEDLESS_ENTITY, entity => (entity === '&lt;' ? '<' : '&'))
    )
    .join('');

export const hasWords = (typed: string): boolean => typed.replace(TAG, '').trim() !== '';

/** Where a link leads outside the app, with the scheme that its author may have left out. */
export function outsideAddress(href: string): string | undefined {
  const address = href.trim();
  if (/^(https?|mailto|tel):/i.test(address)) return address;
  if (/^[^\s@/:]+@[^\s@/:]+$/.test(address)) return `mailto:${address}`;
  const fromHost = address.replace(/^\/\//, '');
  return /^[^\s./:?#]+(\.[^\s./:?#]+)+(:\d+)?([/?#]|$)/.test(fromHost)
    ? `https://${fromHost}`
    : undefined;
}

/** Cleaned HTML in which no link leads into the app. */
export const withOutsideLinks = (html: string): string =>
  html.replace(/<a href="([^"]*)">/g, (_tag, href: string) => {
    const address = outsideAddress(href);
    return address ? `<a href="${address}">` : '<a>';
  });

/** Text to be placed in an HTML page, between tags or in a quoted attribute. */
export const escapeHtml = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
