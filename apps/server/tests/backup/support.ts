import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { backUp } from '../../src/backup/back-up';
import { restoreBackup } from '../../src/backup/restore';
import type { DataLocation } from '../../src/backup/stored-data';
import { createBackend, createSchool } from '../support';
import { scratchFolder } from '../support/command';
import { type DatabaseKind, emptyLocation, openAt } from '../support/installation';

const quietly = () => {};

export const restore = (location: DataLocation, file: string) =>
  restoreBackup(location, file, quietly);

export async function saveBackup(location: DataLocation) {
  const file = path.join(await scratchFolder(), 'backup.tar.gz');
  return { file, ...(await backUp(location, file, quietly)) };
}

export const attachment = (text: string) => ({
  file: { name: '菜单.txt', contentType: 'text/plain', bytes: Buffer.from(text) },
});

/** A school with one upload, on a server that stays open. */
export async function smallSchool(kind?: DatabaseKind) {
  const location = await emptyLocation(kind);
  const server = await openAt(location);
  const school = await createSchool(server);
  const { url } = await school.principal.api.createUpload(attachment('Rice and beans'));
  return { location, server, uploadId: path.basename(url), ...school };
}

/** The tables that the migrations make, as the database itself lists them. */
export async function tablesOfSchema(): Promise<string[]> {
  const backend = await createBackend({ sqlite: true });
  const { reader } = backend.services.database;
  const tables = await reader.introspection.getTables().finally(backend.close);
  return tables.filter(({ isView, name }) => !isView && name !== 'migrations').map(t => t.name);
}

/** Every row and every file, in a form that compares equal across kinds of database. */
export async function everythingAt(location: DataLocation) {
  const { reader } = (await openAt(location)).services.database;
  const all: Record<string, unknown> = {};
  for (const table of await tablesOfSchema()) {
    const rows = await reader.selectFrom(table).selectAll().execute();
    all[table] = rows.map(row => JSON.stringify(row)).sort();
  }
  const uploads = path.join(location.dataDir, 'uploads');
  for (const id of await readdir(uploads))
    all[id] = await readFile(path.join(uploads, id), 'base64');
  return all;
}
