import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { badField } from '@sprout/core';

/** Under `npm run phone` the server runs on the computer that serves the bundle. */
function serverBesideBundler(): string {
  const bundler = Constants.expoConfig?.hostUri;
  if (!bundler) return '';
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '3000';
  return `http://${new URL(`http://${bundler}`).hostname}:${port}`;
}

/** The address used until one is set on Sign in. Empty in a phone build that names none. */
export const DEFAULT_SERVER: string =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  (Platform.OS === 'web' ? window.location.origin : serverBesideBundler());

/** Takes an address as people type or paste it, the web app's own included. */
export function parseServerAddress(typed: string): string {
  const text = typed.trim();
  if (text === '') return DEFAULT_SERVER;
  const address = text.includes('://') ? text : `https://${text}`;
  if (!/^https?:\/\/\S+$/i.test(address) || !URL.canParse(address)) {
    throw badField('server', 'Enter an address such as https://sprout.example.org');
  }
  const { origin, pathname } = new URL(address);
  return origin + pathname.replace(/\/app(\/.*)?$|\/+$/, '');
}
