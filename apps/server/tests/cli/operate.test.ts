import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createSchool, PASSWORD } from '../support';
import { sprout } from './support';
import { scratchFolder } from '../support/command';
import { emptyLocation, openAt, settingsFor } from '../support/installation';
import { statusOf } from '../support/vitest';

async function runningSchool() {
  const location = await emptyLocation();
  const server = await openAt(location);
  const run = (...args: string[]) => sprout.run(args, settingsFor(location));
  return { server, run, ...(await createSchool(server)) };
}

test('reset-password prints a new password, and ends the old one and its tokens', async () => {
  const { server, run, teacher } = await runningSchool();
  const { phoneOrEmail } = teacher;

  const { stdout } = await run('reset-password', phoneOrEmail.toUpperCase());

  const password = /: (\S+)\n/.exec(stdout)![1];
  expect((await server.connect().login({ phoneOrEmail, password })).user.id).toBe(teacher.id);
  expect(await statusOf(server.connect().login({ phoneOrEmail, password: PASSWORD }))).toBe(401);
  expect(await statusOf(teacher.api.getMe({}))).toBe(401);
  expect(await run('reset-password', 'nobody@example.org')).toEqual({
    code: 1,
    stdout: '',
    stderr: 'That account does not exist.\n',
  });
});

test('audit lists who did what, one line each whatever a name holds', async () => {
  const { server, run, principal, childId } = await runningSchool();
  await principal.api.deleteChild({ id: childId });
  await server.services.database.write(db =>
    db
      .updateTable('users')
      .set({ displayName: 'Pat\n\u001b[2J' })
      .where('id', '=', principal.id)
      .execute()
  );

  const lines = (await run('audit')).stdout.trimEnd().split('\n');
  const own = (await run('audit', '--json', '--user', principal.phoneOrEmail)).stdout.trimEnd();

  expect(lines.at(-1)!.split('\t').slice(1, 6)).toEqual([
    'Riverside Kindergarten',
    'Pat  [2J',
    principal.phoneOrEmail,
    'child.delete',
    childId,
  ]);
  const entries = own.split('\n').map(line => JSON.parse(line));
  expect(entries.length).toBeLessThan(lines.length);
  expect(entries.at(-1)).toMatchObject({ action: 'child.delete', subjectId: childId });
  expect(await run('audit', '--since', '2999-01-01')).toMatchObject({ code: 0, stdout: '' });
  expect((await run('audit', '--since', 'May')).stderr).toContain('Give a date');
});

test('backup into a folder names the file by the time, and restore reads it', async () => {
  const { run } = await runningSchool();
  const folder = await scratchFolder();

  const saved = await run('backup', folder);
  const names = await readdir(folder);
  const restored = await sprout.run(
    ['restore', path.join(folder, names[0])],
    settingsFor(await emptyLocation())
  );

  expect(names).toEqual([expect.stringMatching(/^sprout-\d{8}T\d{6}Z\.tar\.gz$/)]);
  for (const { code, stdout } of [saved, restored]) {
    expect(stdout).toContain('accounts: 3, children: 1, uploads: 0');
    expect(code).toBe(0);
  }
});

test('a mistyped data folder is refused, not made and backed up empty', async () => {
  const location = await emptyLocation();
  const folder = await scratchFolder();

  const { code, stderr } = await sprout.run(['backup', folder], settingsFor(location));

  expect(stderr).toContain('There is no Sprout data in');
  expect(code).toBe(1);
  expect(existsSync(location.dataDir)).toBe(false);
  expect(await readdir(folder)).toEqual([]);
});
