import sanitizeHtml from 'sanitize-html';

import { ARTICLE_TAGS, BLOCK_TAGS, escapeLoneMarks, outsideAddress } from '@sprout/core';

const BLOCK_TAG = new RegExp(`</?(${BLOCK_TAGS.join('|')})\\b[^>]*>`, 'g');

/** Keeps simple tags as tags, and anything else as text. `text` is what a reader sees, for searching. */
export function cleanArticle(body: string): { html: string; text: string } {
  const html = sanitizeHtml(escapeLoneMarks(body), {
    allowedTags: ARTICLE_TAGS,
    allowedAttributes: { a: ['href'] },
    allowedSchemes: ['http', 'https', 'mailto', 'tel'],
    allowProtocolRelative: false,
    nestingLimit: 20,
    transformTags: {
      a: (tagName, { href }) => ({
        tagName,
        attribs: { ...(href && { href: outsideAddress(href) ?? href }) },
      }),
    },
  });
  // The cleaned text has these three entities and no others.
  const text = html
    .replace(BLOCK_TAG, ' ')
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
  return { html, text };
}
