import { createRequire } from 'node:module';
import path from 'node:path';

import { create } from 'tar';

/**
 * better-sqlite3 downloads a prebuilt binary, or spends minutes compiling where it cannot. This
 * offers it the checkout's binary as that download, under the name of the one version that it fits.
 */
export async function prebuiltSqliteSettings(folder: string): Promise<Record<string, string>> {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve('better-sqlite3/package.json');
  const { version } = require(manifest);
  const target = `node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  const file = path.join(folder, `better-sqlite3-v${version}-${target}.tar.gz`);
  await create({ file, gzip: true, cwd: path.dirname(manifest) }, [
    'build/Release/better_sqlite3.node',
  ]);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}
