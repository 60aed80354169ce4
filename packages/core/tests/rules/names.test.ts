import { expect, it } from 'vitest';

import { childLabels, compareNames } from '../../src/rules/names';

it('orders names as a register does', () => {
  const register = ['Ben 2', 'Ben 10', 'Eva', 'Łukasz', 'Øyvind', 'Zed', '陈静', '李娜', '张伟'];
  expect([...register].reverse().sort(compareNames)).toEqual(register);
});

it('tells namesakes apart, and leaves other names alone', () => {
  const children = [
    { id: 'c', name: 'Mia Chen', birthDate: '2022-03-04' },
    { id: 'a', name: 'mia  chen', birthDate: '2022-07-09' },
    { id: 'b', name: 'Mia Chen', birthDate: '2022-03-04' },
    { id: 'd', name: 'Leo Chen', birthDate: '2022-03-04' },
  ];
  expect(children.map(childLabels(children))).toEqual([
    'Mia Chen (born 4 March 2022, no. 2)',
    'mia  chen (born 9 July 2022)',
    'Mia Chen (born 4 March 2022, no. 1)',
    'Leo Chen',
  ]);
});
