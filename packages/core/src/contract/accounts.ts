import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  dateField,
  idField,
  kindergartenPage,
  listOf,
  maybeStr,
  nameField,
  newIdField,
  nothing,
  pageOf,
  requiredText,
  roleField,
  str,
  strings,
  textUpTo,
} from './fields';
import { about } from './operation';
import { termSchema } from './terms';
import { isTimeZone } from '../rules/calendar';
import { loginKey } from '../rules/login';

export const userSchema = z.object({
  id: str,
  displayName: str,
  phoneOrEmail: str,
  createdAt: str,
});
export type User = z.infer<typeof userSchema>;

export const kindergartenSchema = z.object({
  id: str,
  name: str,
  ownerUserId: str,
  timeZone: str,
  createdAt: str,
  /** Whether a submitted report waits for a principal to release it. */
  reviewReports: z.boolean().default(false),
  /** In order of their first day. Both ends are included. */
  closedDays: z.array(z.object({ from: str, to: str })).default([]),
});
export type Kindergarten = z.infer<typeof kindergartenSchema>;

const membershipStatus = z.enum(['active', 'removed']);

export const membershipSchema = z.object({
  id: str,
  kindergartenId: str,
  userId: str,
  role: roleField,
  classIds: strings,
  status: membershipStatus,
  displayName: str,
  phoneOrEmail: str,
  kindergartenName: str,
  timeZone: str,
});
export type Membership = z.infer<typeof membershipSchema>;

export const inviteSchema = z.object({
  id: str,
  kindergartenId: str,
  code: str,
  role: roleField,
  classId: maybeStr,
  childId: maybeStr,
  className: maybeStr,
  childName: maybeStr,
  expiresAt: str,
  usedBy: maybeStr,
});
export type Invite = z.infer<typeof inviteSchema>;

const sessionSchema = z.object({ token: str, user: userSchema });
const meSchema = z.object({
  user: userSchema,
  memberships: z.array(membershipSchema),
  /** Of the kindergartens that the caller is a principal of, oldest first. */
  terms: z.array(termSchema).default([]),
});

const givenPassword = textUpTo(LIMITS.passwordMax).min(1, 'Required');
export const passwordField = textUpTo(LIMITS.passwordMax).min(
  LIMITS.passwordMin,
  `At least ${LIMITS.passwordMin} characters`
);

const timeZoneField = textUpTo(LIMITS.name).refine(
  isTimeZone,
  'Must be an IANA time zone, such as Asia/Shanghai'
);
const closureField = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'Must not be before the first day',
  });
const MOST_CLOSURES = 1000;

const { get, patch, post, remove } = about({
  shows: ['members', 'roster', 'terms'],
  outdates: ['members'],
});

export const accountOperations = {
  register: post(
    '/auth/register',
    'Create an account and sign in',
    z.object({
      displayName: nameField,
      phoneOrEmail: nameField.refine(
        value => loginKey(value) !== null,
        'Enter a phone number or an e-mail address'
      ),
      password: passwordField,
    }),
    sessionSchema,
    { public: true }
  ),
  login: post(
    '/auth/login',
    'Sign in',
    z.object({ phoneOrEmail: nameField, password: givenPassword }),
    sessionSchema,
    { public: true }
  ),
  logout: post('/auth/logout', 'End this token', z.object({}), nothing),
  changePassword: post(
    '/auth/password',
    'Change the password and end every other token',
    z.object({ currentPassword: givenPassword, newPassword: passwordField }),
    nothing
  ),
  getMe: get('/me', 'The caller and their active memberships', z.object({}), meSchema),
  updateMe: patch(
    '/me',
    'Change the display name',
    z.object({ displayName: nameField.optional() }),
    meSchema
  ),

  getUser: get(
    '/users/:id',
    'Oneself, or somebody whose membership one may read',
    byId,
    userSchema
  ),

  createKindergarten: post(
    '/kindergartens',
    'Create a kindergarten and become its principal',
    z.object({
      id: newIdField,
      name: nameField,
      timeZone: timeZoneField.default('UTC'),
    }),
    kindergartenSchema
  ),
  getKindergarten: get('/kindergartens/:id', 'A kindergarten', byId, kindergartenSchema),
  updateKindergarten: patch(
    '/kindergartens/:id',
    'Change the name, the time zone, the review of reports or the closed days',
    byId.extend({
      name: nameField.optional(),
      timeZone: timeZoneField.optional(),
      reviewReports: z.boolean().optional(),
      closedDays: listOf(closureField, MOST_CLOSURES, 'closures').optional(),
    }),
    kindergartenSchema,
    { outdates: ['members', 'terms', 'assessments', 'quality'] }
  ),

  listMemberships: get(
    '/memberships',
    'Members: all for a principal, their classes’ parents for a teacher',
    kindergartenPage.extend({
      role: roleField.optional(),
      classId: idField.optional(),
      status: membershipStatus.optional(),
    }),
    pageOf(membershipSchema)
  ),
  getMembership: get('/memberships/:id', 'A membership', byId, membershipSchema),
  updateMembership: patch(
    '/memberships/:id',
    'Remove or restore a member, or change their classes',
    byId.extend({
      status: membershipStatus.optional(),
      classIds: listOf(idField, LIMITS.page, 'classes').optional(),
    }),
    membershipSchema
  ),

  createInvite: post(
    '/invites',
    'Make a code that works once, for 7 days',
    z.object({
      id: newIdField,
      kindergartenId: idField,
      role: roleField,
      classId: idField.nullish(),
      childId: idField.nullish(),
    }),
    inviteSchema
  ),
  listInvites: get(
    '/invites',
    'Invites, newest first; `usable` leaves out the used and expired',
    kindergartenPage.extend({ usable: z.boolean().optional() }),
    pageOf(inviteSchema)
  ),
  getInvite: get('/invites/:id', 'An invite', byId, inviteSchema),
  revokeInvite: remove('/invites/:id', 'Revoke an invite', byId, nothing),
  redeemInvite: post(
    '/invites/redeem',
    'Join with a code',
    z.object({ code: requiredText(LIMITS.name) }),
    z.object({ membership: membershipSchema })
  ),
};
