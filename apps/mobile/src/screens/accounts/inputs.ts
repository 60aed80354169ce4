import { getLocales } from 'expo-localization';

import type { FieldProps } from '@/components/ui/Field';

/** A password is typed exactly, so the keyboard must not change it. */
export const PASSWORD_INPUT = {
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<FieldProps>;

/** Return moves to the next field and leaves the keyboard open. */
export const NEXT_INPUT = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<FieldProps>;

export const LOGIN_INPUT = {
  ...NEXT_INPUT,
  label: 'Phone or e-mail',
  icon: 'person-outline',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies FieldProps;

/** Lets the server read a number that is typed without its prefix. A region such as 419 is no country. */
export const deviceCountry = (): string | undefined =>
  getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0];
