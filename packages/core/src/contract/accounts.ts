import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  dateField,
  idField,
  kindergartenPage,
  listOf,
  nameField,
  newIdField,
  pageFields,
  pageOf,
  roleField,
  str,
  strings,
  textUpTo,
  wasField,
} from './fields';
import { about } from './operation';
import { termSchema } from './terms';
import { isTimeZone } from '../rules/calendar';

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
  /** In a list of members, those of a parent's children whom the caller may see. */
  children: z.array(z.object({ id: str, name: str })).optional(),
});
export type Membership = z.infer<typeof membershipSchema>;

const meSchema = z.object({
  user: userSchema,
  memberships: z.array(membershipSchema),
  /** Of the kindergartens that the caller is a principal of, oldest first. */
  terms: z.array(termSchema).default([]),
  /** The server's time, which the app trusts over the device's. */
  now: str.optional(),
});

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

const { get, patch, post } = about({
  shows: ['members', 'roster', 'terms'],
  outdates: ['members'],
});

export const accountOperations = {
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
      ...wasField,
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
      ...wasField,
    }),
    membershipSchema,
    { outdates: ['members', 'quality', 'messages'] }
  ),
  listRemovals: get(
    '/me/removals',
    'The memberships that the caller was removed from',
    z.object(pageFields),
    pageOf(membershipSchema.pick({ id: true, kindergartenName: true, role: true }))
  ),
};
