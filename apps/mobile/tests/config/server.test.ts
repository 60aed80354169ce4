import { DEFAULT_SERVER, parseServerAddress } from '@/config/server';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

test('in development the server is found beside the bundler', () => {
  expect(DEFAULT_SERVER).toBe('http://192.168.1.20:3000');
});

test.each([
  [' sprout.example.org ', 'https://sprout.example.org'],
  ['http://192.168.1.9:3000/', 'http://192.168.1.9:3000'],
  ['HTTPS://Example.org/sprout/app/home', 'https://example.org/sprout'],
  ['', DEFAULT_SERVER],
])('“%s” is read as %s', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});

test.each(['ftp://example.org', 'two words', 'http://'])('“%s” is refused by name', typed => {
  expect(() => parseServerAddress(typed)).toThrow(/^server: /);
});
