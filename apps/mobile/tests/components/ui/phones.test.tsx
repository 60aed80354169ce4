import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DateField } from '@/components/ui';
import { FIELD_SCROLLING } from '@/components/ui/fieldScrolling';

import { fillIn, gone, press, renderApp, startSchool } from '../../support/app';
import { pickDate } from '../../support/dates';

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

test('on Android a sheet’s first field takes the focus once the sheet is shown', async () => {
  await renderApp((await startSchool()).principal, { path: 'classes' });
  await press(/Add (a )?class/);
  const takesFocus = () => screen.UNSAFE_getAllByType(TextInput)[0].props.autoFocus;
  expect(takesFocus()).toBe(Platform.OS === 'ios');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onShow());
  expect(takesFocus()).toBe(true);
});

test('a field’s error and a failed save are spoken', async () => {
  await startSchool();
  await renderApp(null);
  await fillIn('Phone or e-mail', 'nobody@example.org');
  await press('Sign in');
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility);
  await waitFor(() => expect(spoken).toHaveBeenCalledWith('Password: Required'));
  await fillIn('Password', 'not it');
  await press('Sign in');
  await waitFor(() =>
    expect(spoken).toHaveBeenCalledWith('Wrong phone number, e-mail or password')
  );
});

test('each phone’s date picker fills a date field', async () => {
  const onChange = jest.fn();
  render(
    <SafeAreaProvider>
      <DateField label="Day" value="" onChange={onChange} />
    </SafeAreaProvider>
  );
  await pickDate('Day', '2027-03-05');
  expect(onChange).toHaveBeenCalledWith('2027-03-05');
});
