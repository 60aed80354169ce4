import { statSync } from 'node:fs';
import path from 'node:path';

import { OperatorError } from './operator-error';
import { missingFiles, print, tell, withProgress } from './output';
import type { Settings } from './settings';
import { stopSignal } from './stop-signal';
import { backUp } from '../backup/back-up';
import { restoreBackup } from '../backup/restore';
import type { Contents } from '../backup/snapshot';
import { databaseName } from '../backup/stored-data';

const IDS_LISTED = 20;

const summary = ({ accounts, children, uploadIds }: Contents): string =>
  `accounts: ${accounts}, children: ${children}, uploads: ${uploadIds.length}`;

/** Exiting, unlike being killed by the signal, removes the scratch folders. */
function exitWhenStopped(): void {
  void stopSignal().then(() => {
    tell('Stopped before it was finished.');
    process.exit(1);
  });
}

const isFolder = (target: string): boolean =>
  target.endsWith('/') || statSync(target, { throwIfNoEntry: false })?.isDirectory() === true;

export async function backup(settings: Settings, target: string): Promise<void> {
  exitWhenStopped();
  const datedName = `sprout-${new Date().toISOString().replace(/[-:]|\.\d+/g, '')}.tar.gz`;
  const file = path.resolve(target, isFolder(target) ? datedName : '');
  const contents = await withProgress(stage => backUp(settings, file, stage));
  print(`Backed up to ${file} (${summary(contents)}).`);
  const { missingIds } = contents;
  if (missingIds.length === 0) return;
  tell(
    `This backup is incomplete: ${missingFiles(missingIds)} from the uploads in ${settings.dataDir}.`,
    'Check that the volume is mounted, and keep the earlier backups.',
    ...missingIds.slice(0, IDS_LISTED).map(id => `  ${id}`),
    ...(missingIds.length > IDS_LISTED ? ['  ...'] : [])
  );
  process.exitCode = 1;
}

export async function restore(settings: Settings, archive: string): Promise<void> {
  exitWhenStopped();
  if (isFolder(archive)) throw new OperatorError(`${archive} is a folder. Name one backup file.`);
  const restored = await withProgress(stage => restoreBackup(settings, archive, stage));
  const time = restored.takenAt.toISOString().slice(0, 16).replace('T', ' ');
  print(
    `Restored into ${databaseName(settings)} (${summary(restored)}).`,
    `The backup was taken on ${time} UTC. Members removed since then have access again,`,
    'and what was deleted since then is back. Ask each principal to check their members.'
  );
  if (restored.missingIds.length > 0)
    tell(`Warning: ${missingFiles(restored.missingIds)} from this backup.`);
}
