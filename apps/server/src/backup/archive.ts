import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { create, extract, Parser, type WriteEntry } from 'tar';
import { z } from 'zod';

import { OperatorError } from '../cli/operator-error';
import { NewerDatabaseError, SCHEMA_VERSION } from '../db/migrate';

/** A backup is a gzipped tar of this database, the uploads, and a manifest of their checksums. */
export const SNAPSHOT = 'database.sqlite';
export const UPLOADS = 'uploads';
const MANIFEST = 'manifest.json';

const member = z.union([z.literal(SNAPSHOT), z.string().regex(/^uploads\/\w[\w.-]*$/)]);
const manifestSchema = z.object({
  schemaVersion: z.number(),
  takenAt: z.iso.datetime().optional(),
  sha256: z.record(member, z.string()),
});

async function checksum(bytes: AsyncIterable<Buffer>): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of bytes) hash.update(chunk);
  return hash.digest('hex');
}

/** Packs files, each under its member's name, into the new file `archive` and syncs it to disk. */
export async function writeArchive(
  archive: string,
  scratch: string,
  members: Map<string, string>,
  facts: Required<Omit<z.infer<typeof manifestSchema>, 'sha256'>>
): Promise<void> {
  const sha256: Record<string, string> = {};
  for (const [name, file] of members) sha256[name] = await checksum(createReadStream(file));
  const manifest = path.join(scratch, MANIFEST);
  await writeFile(manifest, JSON.stringify({ ...facts, sha256 }));

  const names = new Map([[path.resolve(manifest), MANIFEST]]);
  for (const [name, file] of members) names.set(path.resolve(file), name);
  const rename = (entry: WriteEntry): string =>
    (entry.path = names.get(path.resolve(entry.absolute))!);
  await pipeline(
    create({ portable: true, strict: true, preservePaths: true, onWriteEntry: rename }, [
      ...names.keys(),
    ]),
    createGzip({ level: 1 }),
    createWriteStream(archive, { flags: 'wx', mode: 0o600, flush: true })
  );
}

async function compareWithManifest(archive: string): Promise<Date> {
  let packedAt = new Date(0);
  const manifest: Buffer[] = [];
  const found = new Map<string, Hash>();
  const parser = new Parser({ strict: true });
  parser.on('entry', entry => {
    if (entry.type !== 'File') parser.abort(new Error(`${entry.path} is not a plain file`));
    else if (entry.path === MANIFEST) {
      packedAt = entry.mtime ?? packedAt;
      entry.on('data', (chunk: Buffer) => manifest.push(chunk));
    } else {
      const hash = createHash('sha256');
      found.set(entry.path, hash);
      entry.on('data', (chunk: Buffer) => hash.update(chunk));
    }
  });
  await pipeline(createReadStream(archive), createGunzip(), parser as unknown as Writable);

  const parsed = manifestSchema.safeParse(JSON.parse(Buffer.concat(manifest).toString() || '{}'));
  if (!parsed.success) throw new Error('it has no manifest');
  const { schemaVersion, takenAt, sha256 } = parsed.data;
  if (schemaVersion > SCHEMA_VERSION) throw new NewerDatabaseError(schemaVersion);
  for (const file of new Set([SNAPSHOT, ...Object.keys(sha256), ...found.keys()])) {
    const hash = found.get(file);
    if (!hash) throw new Error(`${file} is missing`);
    if (hash.digest('hex') !== sha256[file]) throw new Error(`${file} has been changed`);
  }
  // An older Sprout wrote no time, but packed the manifest just after it copied the database.
  return takenAt ? new Date(takenAt) : packedAt;
}

/** Reads the whole archive, and answers when it was taken. It fails unless every file is as it was backed up. */
export async function verifyArchive(archive: string): Promise<Date> {
  try {
    return await compareWithManifest(archive);
  } catch (error) {
    if (!(error instanceof Error) || 'syscall' in error || error instanceof NewerDatabaseError)
      throw error;
    throw new OperatorError(
      `${archive} is damaged or is not a Sprout backup (${error.message}). Nothing was changed.`
    );
  }
}

/** Unpacks an archive that `verifyArchive` has passed, as files that only this user can read. */
export function unpackArchive(archive: string, folder: string): Promise<void> {
  return extract({
    file: archive,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    onReadEntry: entry => (entry.mode = 0o600),
  });
}
