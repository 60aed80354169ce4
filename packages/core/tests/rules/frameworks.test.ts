import { expect, test } from 'vitest';

import { defaultFramework } from '../../src/rules/frameworks';

test('a class gets the framework of its age band, else one for any age, else the first', () => {
  const [small, any, large] = [
    { ageBand: 'small' },
    { ageBand: null },
    { ageBand: 'large' },
  ] as const;

  expect(defaultFramework([small, any, large], 'large')).toBe(large);
  expect(defaultFramework([small, any, large], 'middle')).toBe(any);
  expect(defaultFramework([small, large], 'middle')).toBe(small);
  expect(defaultFramework([], 'middle')).toBeUndefined();
});
