import { z } from 'zod';

import { LIMITS } from '../limits';
import { userSchema } from './accounts';
import { byId, nameField, nothing, str, textUpTo } from './fields';
import { about } from './operation';
import { loginKey } from '../rules/login';

const sessionSchema = z.object({ token: str, user: userSchema });

const givenPassword = textUpTo(LIMITS.passwordMax).min(1, 'Required');
export const newPasswordField = textUpTo(LIMITS.passwordMax).min(
  LIMITS.passwordMin,
  `At least ${LIMITS.passwordMin} characters`
);

const newLoginField = nameField.refine(
  value => loginKey(value) !== null,
  'Enter a phone number or an e-mail address'
);
/** Where a number that has no prefix is from. */
const country = z
  .string()
  .regex(/^[A-Za-z]{2}$/, 'Must be a country’s two letters, such as US')
  .optional();

const { post } = about({ shows: [], outdates: [] });

export const signInOperations = {
  register: post(
    '/auth/register',
    'Create an account and sign in',
    z.object({
      displayName: nameField,
      phoneOrEmail: newLoginField,
      country,
      password: newPasswordField,
    }),
    sessionSchema,
    { public: true }
  ),
  login: post(
    '/auth/login',
    'Sign in',
    z.object({ phoneOrEmail: nameField, country, password: givenPassword }),
    sessionSchema,
    { public: true }
  ),
  logout: post('/auth/logout', 'End this token', z.object({}), nothing),
  changePassword: post(
    '/auth/password',
    'Change the password and end every other token',
    z.object({ currentPassword: givenPassword, newPassword: newPasswordField }),
    nothing
  ),
  changeLogin: post(
    '/me/sign-in',
    'Change the caller’s phone number or e-mail address',
    z.object({ phoneOrEmail: newLoginField, country, password: givenPassword }),
    nothing,
    { outdates: ['members'] }
  ),
  createResetCode: post(
    '/memberships/:id/reset-code',
    'Make a code with which a member chooses a new password, in place of any earlier one',
    byId,
    z.object({ code: str, expiresAt: str })
  ),
  redeemResetCode: post(
    '/auth/reset',
    'Choose a new password with a code, end every other token, and sign in',
    z.object({ phoneOrEmail: nameField, country, code: nameField, newPassword: newPasswordField }),
    sessionSchema,
    { public: true }
  ),
  deleteAccount: post(
    '/me/delete',
    'Erase the caller’s name and sign-in; what they wrote stays',
    z.object({ password: givenPassword }),
    nothing,
    { outdates: ['members'] }
  ),
};
