import { screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';

import { FIELD_SCROLLING } from '@/components/ui/fieldScrolling';

import { fillIn, gone, press, renderApp, startSchool } from '../../support/app';

test('iOS is never asked to dismiss a sheet that has a question presented over it', async () => {
  await renderApp((await startSchool()).principal, { path: 'me' });
  await press('Change name');
  await fillIn('Your name', 'Somebody else');
  await press('Close');
  await screen.findByText('Discard your changes?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Discard');
  await gone('Your name');
});

test.each([
  ['in view', { top: 200, bottom: 250 }, undefined],
  ['under the keyboard', { top: 600, bottom: 650 }, 50 + 282],
  ['taller than the room left', { top: 300, bottom: 900 }, 50 + 200],
])('where a list scrolls to on iOS for a focused field that is %s', (_, box, y) => {
  const field = { getBoundingClientRect: () => box };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field as never);
  const list = {
    scrollTop: 50,
    scrollTo: jest.fn(),
    contains: (node: unknown) => node === field,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
  };
  FIELD_SCROLLING.onLayout?.({ currentTarget: list } as never);
  expect(list.scrollTo.mock.lastCall?.[0].y).toBe(Platform.OS === 'ios' ? y : undefined);
});
