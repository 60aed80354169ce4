import fc from 'fast-check';
import { expect, it } from 'vitest';

import { download, operations, type Operation } from '@sprout/core';

import { stepsIn, type Pick } from './steps';
import { createWorld, TERM, type World } from './world';
import { outcomeOf } from '../../support/vitest';

const HISTORIES = Number(process.env.ACCESS_HISTORIES ?? 3);
const STEPS = 60;
const READS = Object.entries<Operation>(operations).filter(([, { method }]) => method === 'GET');

/** Every way to fill a read's required fields with this world's ids, and each with one filter more. */
function inputsFor({ path, input }: Operation, world: World): Record<string, unknown>[] {
  const idsOf = (segment: string) => [
    ...new Set(world.secrets.filter(each => each.segment === segment).map(({ id }) => id)),
  ];
  const values: Record<string, unknown[]> = {
    id: idsOf(path.split('/')[1]),
    kindergartenId: [world.kindergartenId],
    classId: world.classIds,
    childId: idsOf('children'),
    threadId: idsOf('threads'),
    frameworkId: [world.frameworkId],
    term: [TERM],
    indicatorId: ['a'],
  };
  const fields = Object.keys(input.shape).filter(field => field in values);
  const fill = (inputs: object[], field: string) =>
    inputs.flatMap(each => values[field].map(value => ({ ...each, [field]: value })));
  const optional = fields.filter(field => input.shape[field].safeParse(undefined).success);
  const plain = fields.filter(field => !optional.includes(field)).reduce(fill, [{}]);
  const all = [...plain, ...optional.flatMap(field => fill(plain, field))];
  return 'archived' in input.shape
    ? [...all, ...all.map(each => ({ ...each, archived: true }))]
    : all;
}

async function checkEveryRead(world: World, person: World['people'][number], history: string) {
  const answers: [call: string, text: string, isList: boolean][] = [];
  for (const [name, operation] of READS) {
    const [, segment, ...rest] = operation.path.split('/');
    for (const input of inputsFor(operation, world)) {
      const subject = world.secrets.find(each => each.segment === segment && each.id === input.id);
      const isOwnRead = rest.join() === ':id';
      // Making a file takes long, so one is asked for only where it must be refused.
      if (operation.output === download && !isOwnRead && (!subject || subject.isFor(person)))
        continue;
      const { status, body } = await outcomeOf(person.api[name](input));
      const call = `${history}\n${name} ${JSON.stringify(input)}`;
      if (subject && (isOwnRead || !subject.isFor(person)))
        expect(status, call).toBe(subject.isFor(person) ? 200 : 403);
      answers.push([call, JSON.stringify(body), !subject]);
    }
  }

  for (const { segment, mark, isFor } of world.secrets) {
    if (!mark) continue;
    const holders = answers.filter(([, text]) => text.includes(mark));
    if (isFor(person))
      expect(
        holders.some(([, , isList]) => isList),
        `${history}\nNo list has ${mark} of ${segment}`
      ).toBe(true);
    else
      expect(
        holders.map(([call]) => call),
        `${mark} of ${segment} leaks`
      ).toEqual([]);
  }
}

async function checkCodes({ api, kindergartenId, model }: World, history: string) {
  const { items } = await api.listInvites({ kindergartenId, usable: true, limit: 200 });
  const unspent = model.codes.filter(code => !code.spent);
  expect(items.map(({ code }) => code).reverse(), history).toEqual(unspent.map(({ code }) => code));
}

const dice = fc.sample(
  fc.noBias(fc.array(fc.nat(), { minLength: 5000, maxLength: 5000 })),
  HISTORIES
);

it.each(dice.map((rolls, index) => ({ index: index + 1, rolls })))(
  'every read agrees with the model all through random history $index',
  async ({ rolls }) => {
    const world = await createWorld();
    const pick: Pick = items => items[rolls.pop()! % items.length];
    const steps = stepsIn(world, pick);
    const names = [
      ...Object.keys(steps),
      'join',
      'join',
      'useSpareCode',
      'observeAtHome',
      'message',
    ];
    const done: string[] = [];
    while (done.length < STEPS) {
      const [name, person] = [pick(names), pick(world.people)];
      if ((await steps[name](person)) === false) continue;
      done.push(`${name} ${world.people.indexOf(person)}`);
      await checkCodes(world, done.join(', '));
      if (done.length % 2 === 0) await checkEveryRead(world, person, done.join(', '));
    }
    for (const person of world.people) await checkEveryRead(world, person, done.join(', '));
  },
  120_000
);
