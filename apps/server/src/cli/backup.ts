import { statSync } from 'node:fs';
import path from 'node:path';

import { OperatorError } from './operator-error';
import { print, tell, withProgress } from './output';
import type { Settings } from './settings';
import { stopSignal } from './stop-signal';
import { backUp } from '../backup/back-up';
import { restoreBackup } from '../backup/restore';
import type { Contents } from '../backup/snapshot';
import { databaseName } from '../backup/stored-data';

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
  const result = await withProgress(stage => backUp(settings, file, stage));
  if (result.missingIds.length > 0) {
    tell(`Warning: the files of these uploads are not in DATA_DIR, so the backup lacks them:`);
    tell(result.missingIds.join('\n'));
  }
  print(`Backed up to ${file} (${summary(result)}).`);
}

export async function restore(settings: Settings, archive: string): Promise<void> {
  exitWhenStopped();
  if (isFolder(archive)) throw new OperatorError(`${archive} is a folder. Name one backup file.`);
  const contents = await withProgress(stage => restoreBackup(settings, archive, stage));
  print(`Restored into ${databaseName(settings)} (${summary(contents)}).`);
}
