import { z } from 'zod';

import { LIMITS } from '../limits';
import { membershipSchema } from './accounts';
import {
  byId,
  download,
  idField,
  kindergartenPage,
  maybeStr,
  nameField,
  newIdField,
  nothing,
  pageOf,
  requiredText,
  roleField,
  str,
  textUpTo,
  wholeNumber,
} from './fields';
import { about } from './operation';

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
  usedByName: maybeStr.default(null),
});
export type Invite = z.infer<typeof inviteSchema>;

const invitePreviewSchema = inviteSchema
  .pick({ kindergartenId: true, role: true, className: true, childId: true, childName: true })
  .extend({ kindergartenName: str });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** The code follows the `#`, which a browser sends to no server. */
export const joinLink = (server: string, code: string): string => `${server}/app/join#${code}`;

export const codeInLink = (link: string): string | undefined =>
  /\/join\/?(?:\?[^#]*)?#(\w{6})\b/.exec(link)?.[1];

const byCode = z.object({ code: requiredText(LIMITS.name) });
const slipsWanted = byId.extend({ perChild: wholeNumber(1, 2).default(1) });
const slipsMade = z.object({ invites: z.array(inviteSchema) });
const slipsToPrint = byId.extend({
  /** Where families reach this server, if that is not the address of this request. */
  server: textUpTo(LIMITS.name)
    .regex(/^https?:\/\/[^\s?#]*[^\s?#/]$/, 'Must be an address such as https://sprout.example.org')
    .optional(),
});

const { get, post, remove } = about({ shows: ['members', 'roster'], outdates: ['members'] });

export const inviteOperations = {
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
    'Invites, newest first; `usable` leaves out the used and expired, and `used` all others',
    kindergartenPage.extend({
      usable: z.boolean().optional(),
      used: z.boolean().optional(),
      classId: idField.optional(),
      childId: idField.optional(),
    }),
    pageOf(inviteSchema)
  ),
  getInvite: get('/invites/:id', 'An invite', byId, inviteSchema),
  revokeInvite: remove('/invites/:id', 'Revoke an invite', byId, nothing),
  previewInvite: post(
    '/invites/preview',
    'What a code is for, without using it. A wrong one counts as a guess',
    byCode,
    invitePreviewSchema,
    { outdates: [] }
  ),
  redeemInvite: post(
    '/invites/redeem',
    'Join with a code; `relation` is what the caller is to the child that it names',
    byCode.extend({ relation: nameField.optional() }),
    z.object({ membership: membershipSchema })
  ),

  createClassSlips: post(
    '/classes/:id/invite-slips',
    'Usable invites for each present child with no guardian, making those that are lacking',
    slipsWanted,
    slipsMade
  ),
  getClassSlipsPdf: get(
    '/classes/:id/invite-slips/pdf',
    'Those invites, to print',
    slipsToPrint,
    download
  ),
  createKindergartenSlips: post(
    '/kindergartens/:id/invite-slips',
    'The same for every class in use',
    slipsWanted,
    slipsMade
  ),
  getKindergartenSlipsPdf: get(
    '/kindergartens/:id/invite-slips/pdf',
    'Those invites, to print, each class on pages of its own',
    slipsToPrint,
    download
  ),
};
