import fc from 'fast-check';
import { expect, test } from 'vitest';

import { asTyped, withoutBlockSpacing } from '@sprout/core';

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
];

test('opening a resource in the editor and saving it changes nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PIECES), { maxLength: 12 }), pieces => {
      const { html } = cleanArticle(pieces.join(''));
      expect(cleanArticle(asTyped(html)).html).toBe(cleanArticle(html).html);
    })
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
