import { RowPlaces } from '@/screens/scoring/form/RowPlaces';

const keys = Array.from({ length: 500 }, (_, row) => `row ${row}`);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a jump follows its row while the rows above are measured, and then lets go', () => {
  const places = new RowPlaces();
  const guess = places.layoutOf(keys, 400).offset;
  const scroll = jest.fn();
  places.jumpTo(400, scroll);
  expect(scroll).toHaveBeenLastCalledWith({ offset: guess, animated: false });

  // However slow the device, the jump waits for its own row.
  jest.advanceTimersByTime(5000);
  places.measure('row 399', places.layoutOf(keys, 399).length + 55);
  places.measure('row 400', 90);
  places.measure('row 398', 0);
  expect(scroll).toHaveBeenLastCalledWith({ offset: guess + 55, animated: false });
  expect(places.scrolledTo(guess)).toBeNull();

  jest.advanceTimersByTime(5000);
  scroll.mockClear();
  places.measure('row 401', 300);
  expect(scroll).not.toHaveBeenCalled();
  expect(places.scrolledTo(guess + 55 + 90)).toBe(401);
});
