import { expect, test } from 'vitest';

import { download, operations, outdatedBy } from '@sprout/core';

import { allCases } from '../access/cases';
import { createBackend } from '../support';
import { createBusySchool } from '../support/busy-school';
import { outcomeOf } from '../support/vitest';

const isRead = ({ name }) => operations[name].method === 'GET';
const byMember = ({ allowed }) => typeof allowed !== 'string' && allowed.length > 0;

// The app reloads only what a write says that it outdates.
test('whatever answer a write changes for its caller, it names as outdated', async () => {
  const backend = await createBackend({ startAt: '2027-03-01T08:00:00Z' });
  const school = await createBusySchool(backend);
  const reads = [];
  for (const each of allCases.filter(isRead).filter(byMember))
    if (operations[each.name].output !== download)
      reads.push({ ...each, sent: await each.input(school) });

  const stale = new Set<string>();
  for (const { name, allowed, input } of allCases.filter(byMember).filter(each => !isRead(each))) {
    const { api } = school[allowed[0]];
    const sent = await input(school);
    const kept = reads.filter(read => !outdatedBy(name).includes(read.name));
    const answers = async () => {
      const all = [];
      for (const read of kept) all.push(JSON.stringify(await outcomeOf(api[read.name](read.sent))));
      return all;
    };
    const before = await answers();
    await api[name](sent);
    for (const [index, answer] of (await answers()).entries())
      if (answer !== before[index]) stale.add(`${name} changes ${kept[index].name}`);
  }
  await backend.close();
  expect([...stale]).toEqual([]);
});
