import { randomUUID } from 'node:crypto';

import type { Api, InputOf, Role } from '@sprout/core';

/** Anything that gives an `Api` for a token: the in-memory backend, or a running server. */
export interface Connector {
  connect(credentials?: { token?: string; role?: string }): Api;
}

export const PASSWORD = 'made-up password';

export async function signUp(backend: Connector, displayName = 'Someone') {
  const phoneOrEmail = `${randomUUID().slice(0, 8)}@example.org`;
  const { token, user } = await backend
    .connect()
    .register({ displayName, phoneOrEmail, password: PASSWORD });
  return { id: user.id, user, token, phoneOrEmail, api: backend.connect({ token }) };
}

export type Person = Awaited<ReturnType<typeof signUp>>;

/** A kindergarten with its principal, the class Sunflower, its teacher, the child Amara and her parent. */
export async function createSchool(
  backend: Connector,
  { timeZone = 'UTC', name = 'Riverside Kindergarten' } = {}
) {
  const principal = await signUp(backend, 'Pat Principal');
  const { id: kindergartenId } = await principal.api.createKindergarten({ name, timeZone });

  const addClass = (className: string, ageBand: InputOf<'createClass'>['ageBand'] = 'middle') =>
    principal.api.createClass({ kindergartenId, name: className, ageBand });
  const addChild = (classId: string, childName: string, birthDate = '2022-03-01') =>
    principal.api.createChild({ classId, name: childName, birthDate, sex: 'unspecified' });
  const addMember = async (
    role: Role,
    displayName: string,
    place: { classId?: string; childId?: string } = {},
    existing?: Person
  ) => {
    const person = existing ?? (await signUp(backend, displayName));
    const { code } = await principal.api.createInvite({ kindergartenId, role, ...place });
    return { ...person, ...(await person.api.redeemInvite({ code })) };
  };

  const sunflower = await addClass('Sunflower');
  const child = await addChild(sunflower.id, 'Amara O.');
  const teacher = await addMember('teacher', 'Tess Teacher', { classId: sunflower.id });
  const parent = await addMember('parent', 'Paul Parent', { childId: child.id });
  return {
    kindergartenId,
    classId: sunflower.id,
    childId: child.id,
    principal,
    teacher,
    parent,
    addClass,
    addChild,
    addMember,
  };
}

export type School = Awaited<ReturnType<typeof createSchool>>;
