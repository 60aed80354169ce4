import sanitizeHtml from 'sanitize-html';

import { BLOCK_TAGS } from '@sprout/core';

const INLINE_TAGS = ['b', 'strong', 'i', 'em', 'u', 's', 'code', 'a'];
const BLOCK_TAG = new RegExp(`</?(${BLOCK_TAGS.join('|')})\\b[^>]*>`, 'g');

/** Keeps simple tags, and nothing that runs or loads. `text` is what a reader sees, for searching. */
export function cleanArticle(body: string): { html: string; text: string } {
  const html = sanitizeHtml(body, {
    allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS],
    allowedAttributes: { a: ['href'] },
    allowedSchemes: ['http', 'https', 'mailto', 'tel'],
    allowProtocolRelative: false,
    nestingLimit: 20,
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
