import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@sprout/core';

import { resetPassword } from '../../src/accounts/passwords';
import { PASSWORD } from '../support';
import { refusal, setUp, statusOf } from '../support/vitest';

describe('signing in', () => {
  it.each([
    ['Lin@Example.org', '  lin@EXAMPLE.org '],
    ['+86 138-0013-8000', '+86 (１３８) 0013.8000'],
  ])('takes %s and %s for one account', async (registered, typed) => {
    const api = (await setUp()).backend.connect();
    const { user } = await api.register({
      displayName: '林',
      phoneOrEmail: registered,
      password: PASSWORD,
    });
    expect((await api.login({ phoneOrEmail: typed, password: PASSWORD })).user).toEqual(user);
    expect(
      await statusOf(api.register({ displayName: 'B', phoneOrEmail: typed, password: PASSWORD }))
    ).toBe(409);
  });

  it('names each bad field', async () => {
    const api = (await setUp()).backend.connect();
    const { details } = await refusal(
      api.register({ displayName: ' ', phoneOrEmail: 'nobody', password: 'short' })
    );
    expect(Object.keys(details!.fields!)).toEqual(['displayName', 'phoneOrEmail', 'password']);
  });

  it('allows ten wrong passwords per account and address in 15 minutes, even all at once', async () => {
    const { backend, teacher } = await setUp();
    const login = (password: string, address = 'a') =>
      backend.connect({}, address).login({ phoneOrEmail: teacher.phoneOrEmail, password });
    const statuses = await Promise.all(Array.from({ length: 14 }, () => statusOf(login('wrong'))));
    expect(statuses.filter(status => status === 401)).toHaveLength(10);
    expect(await refusal(login(PASSWORD))).toMatchObject({
      status: 429,
      details: { retryAfterSeconds: 900 },
    });
    expect((await login(PASSWORD, 'b')).user.id).toBe(teacher.id);
    backend.advance(15 * 60_000);
    expect((await login(PASSWORD)).user.id).toBe(teacher.id);
  });
});

describe('a token', () => {
  it('lasts 90 days from its last use', async () => {
    const { backend, teacher, parent } = await setUp();
    backend.advance(89 * DAY_MS);
    await teacher.api.getMe({});
    backend.advance(89 * DAY_MS);
    expect((await teacher.api.getMe({})).user.id).toBe(teacher.id);
    expect(await statusOf(parent.api.getMe({}))).toBe(401);
  });

  it('ends at sign-out, at a password change elsewhere and at a reset', async () => {
    const { backend, teacher, parent } = await setUp();
    const other = backend.connect(
      await backend.connect().login({ phoneOrEmail: teacher.phoneOrEmail, password: PASSWORD })
    );
    expect(
      await statusOf(
        teacher.api.changePassword({ currentPassword: 'wrong', newPassword: 'another one' })
      )
    ).toBe(403);
    await teacher.api.changePassword({ currentPassword: PASSWORD, newPassword: 'another one' });
    expect(await statusOf(other.getMe({}))).toBe(401);
    await teacher.api.logout({});
    expect(await statusOf(teacher.api.getMe({}))).toBe(401);

    await resetPassword(backend.services, parent.phoneOrEmail.toUpperCase(), 'a new password');
    expect(await statusOf(parent.api.getMe({}))).toBe(401);
    expect(
      (
        await backend
          .connect()
          .login({ phoneOrEmail: parent.phoneOrEmail, password: 'a new password' })
      ).user.id
    ).toBe(parent.id);
  });
});
