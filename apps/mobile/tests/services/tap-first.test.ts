import { afterTap, expectTap } from '@/services/tap-first';

test('an answer waits for the tap under way, however many follow it', async () => {
  jest.useFakeTimers();
  const read = jest.fn();
  const arrive = async (name: string) => {
    await afterTap();
    read(name);
  };

  await arrive('before');
  expectTap();
  void arrive('during');
  await jest.advanceTimersByTimeAsync(200);
  expect(read.mock.calls).toEqual([['before']]);

  expectTap();
  await jest.advanceTimersByTimeAsync(50);
  expect(read.mock.calls).toEqual([['before'], ['during']]);
  jest.useRealTimers();
});
