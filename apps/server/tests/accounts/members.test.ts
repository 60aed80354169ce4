import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@sprout/core';

import { signUp } from '../support';
import { refusal, setUp, statusOf } from '../support/vitest';

describe('an invite', () => {
  it('works once, in any case and spacing, for seven days', async () => {
    const { backend, principal, kindergartenId, classId } = await setUp();
    const invite = () => principal.api.createInvite({ kindergartenId, role: 'teacher', classId });
    const [first, second] = [await invite(), await invite()];
    const newcomer = await signUp(backend);
    const { membership } = await newcomer.api.redeemInvite({
      code: ` ${[...first.code.toLowerCase()].join(' ')}`,
    });
    expect(membership).toMatchObject({ role: 'teacher', classIds: [classId], status: 'active' });
    expect(await refusal(newcomer.api.redeemInvite(first))).toMatchObject({
      status: 410,
      message: 'Invite invalid',
    });
    expect((await principal.api.listInvites({ kindergartenId, usable: true })).items).toEqual([
      second,
    ]);
    backend.advance(7 * DAY_MS);
    expect(await statusOf(newcomer.api.redeemInvite(second))).toBe(410);
  });

  it('is refused after ten wrong codes, and stays unused', async () => {
    const { principal, parent, teacher, kindergartenId } = await setUp();
    const invite = await principal.api.createInvite({ kindergartenId, role: 'parent' });
    for (let guess = 0; guess < 10; guess++)
      expect(await statusOf(parent.api.redeemInvite({ code: '000000' }))).toBe(410);
    expect(await statusOf(parent.api.redeemInvite(invite))).toBe(429);
    expect((await teacher.api.redeemInvite(invite)).membership.role).toBe('parent');
  });

  it('adds its class to a role already held, and another role as a second membership', async () => {
    const { backend, teacher, classId, kindergartenId, addClass, addChild, addMember } =
      await setUp();
    const [maple, robin] = [await addClass('Maple'), await addClass('Robin')];
    const own = await addChild(robin.id, 'Own child');
    const again = await addMember('teacher', '', { classId: maple.id }, teacher);
    expect(again.membership).toMatchObject({
      id: teacher.membership.id,
      classIds: [classId, maple.id].sort(),
    });
    await addMember('parent', '', { childId: own.id }, teacher);
    const seen = async (role?: string) =>
      (
        await backend.connect({ token: teacher.token, role }).listChildren({ kindergartenId })
      ).items.map(child => child.name);
    expect([await seen('teacher'), await seen('parent'), await seen()]).toEqual([
      ['Amara O.'],
      ['Own child'],
      ['Amara O.', 'Own child'],
    ]);
  });
});

describe('members', () => {
  it('shows a teacher only the parents of their own classes', async () => {
    const { teacher, parent, kindergartenId, addClass, addMember } = await setUp();
    await addMember('parent', 'Other', { classId: (await addClass('Maple')).id });
    expect(
      (await teacher.api.listMemberships({ kindergartenId })).items.map(member => member.userId)
    ).toEqual([parent.id]);
    expect(await statusOf(parent.api.listMemberships({ kindergartenId }))).toBe(403);
  });

  it('ends a removed parent’s access and links, also if they join again', async () => {
    const { principal, parent, childId, classId, addMember } = await setUp();
    await principal.api.updateMembership({ id: parent.membership.id, status: 'removed' });
    expect(await statusOf(parent.api.getChild({ id: childId }))).toBe(403);
    await addMember('parent', '', { classId }, parent);
    expect((await parent.api.listChildren({ classId })).items).toEqual([]);
  });

  it('keeps the last principal, and revokes a removed one’s invites', async () => {
    const { principal, parent, kindergartenId, addMember } = await setUp();
    const [own] = (await principal.api.getMe({})).memberships;
    expect(await statusOf(principal.api.updateMembership({ id: own!.id, status: 'removed' }))).toBe(
      409
    );
    const second = await addMember('principal', 'Second');
    const invite = await second.api.createInvite({ kindergartenId, role: 'principal' });
    await principal.api.updateMembership({ id: second.membership.id, status: 'removed' });
    expect(await statusOf(parent.api.redeemInvite(invite))).toBe(410);
  });
});
