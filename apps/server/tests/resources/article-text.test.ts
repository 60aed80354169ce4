import fc from 'fast-check';
import { expect, test } from 'vitest';

import { asTyped, withOutsideLinks, withoutBlockSpacing } from '@sprout/core';

import { cleanArticle } from '../../src/resources/clean-article';

const PIECES = [
  '&',
  '<',
  '>',
  ' ',
  '\n',
  '5',
  'b',
  'amp;',
  '#60;',
  '&lt;',
  '&amp;',
  '<b>',
  '</b>',
  '<a href="/?a&b>c">',
  '</a>',
  '<b x=',
  '"',
  'copy',
  '<script>',
];

test('opening a resource in the editor and saving it changes nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PIECES), { maxLength: 12 }), pieces => {
      const { html } = cleanArticle(pieces.join(''));
      expect(cleanArticle(asTyped(html)).html).toBe(cleanArticle(html).html);
    }),
    { seed: 12, numRuns: 500 }
  );
});

test('line breaks in the text stay, and those around blocks go', () => {
  const { html } = cleanArticle(
    'One\n\n<b>two</b> three\n<ul>\n  <li>four</li>\n</ul>\nfive<br>\nsix'
  );
  expect(withoutBlockSpacing(html)).toBe(
    'One\n\n<b>two</b> three<ul><li>four</li></ul>five<br />six'
  );
});

test.each([
  'Keep ratio adults<children low. Stay home with a fever.',
  'Office <office@example.org>',
  'If age<a year and weight>9 kg, or x<b and y>z',
  '<!-- a note --> <style>p {}</style> <textarea>hi</textarea> <br',
  'R&D at example.org/?a=1&copy=2',
])('"%s" is read, and edited, as it was typed', typed => {
  const { html, text } = cleanArticle(typed);
  expect(html).not.toContain('<');
  expect([text, asTyped(html)]).toEqual([typed, typed]);
});

test.each([
  ['www.example.org', 'https://www.example.org'],
  ['example.org:8080/a?b=1', 'https://example.org:8080/a?b=1'],
  ['//example.org', 'https://example.org'],
  ['office@example.org', 'mailto:office@example.org'],
  ['tel:+12025550143', 'tel:+12025550143'],
])('a link to %s leads out of the app, in an article stored before too', (href, address) => {
  const link = (to: string) => `<a href="${to}">here</a>`;
  expect(cleanArticle(link(href)).html).toBe(link(address));
  expect(withOutsideLinks(link(href))).toBe(link(address));
});

test('a link that could only lead into the app is shown as text', () => {
  expect(withOutsideLinks(cleanArticle('<a href="/me">here</a>').html)).toBe('<a>here</a>');
});
