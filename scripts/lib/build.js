import { readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { APP, expo, ROOT, TO_STDERR } from './process.js';
import { buildIfStale } from './stale.js';

const SHARED_INPUTS = ['package-lock.json', 'packages/core', 'scripts/lib/build.js'];

export const WEB_ROOT = path.join(ROOT, 'dist/web');

/** Exports the app for the web into dist/web. */
export function buildWeb() {
  const inputs = [...SHARED_INPUTS, 'apps/mobile'];
  return buildIfStale({ label: 'Building the web app', inputs, output: 'dist/web' }, async () => {
    // The web app talks to the server that it came from, whatever a phone build is told.
    const env = { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1', NODE_ENV: 'production' };
    await expo(['export', '--platform', 'web', '--output-dir', 'dist/web'], {
      env,
      stdio: TO_STDERR,
    });
    await rm(WEB_ROOT, { recursive: true, force: true });
    await rename(path.join(APP, 'dist/web'), WEB_ROOT);
  });
}

/** Bundles the server with `core` into dist/, leaving the runtime dependencies outside. */
export function buildServer() {
  const inputs = [...SHARED_INPUTS, 'package.json', 'apps/server'];
  return buildIfStale(
    { label: 'Building the server', inputs, output: 'dist/sprout.js' },
    async () => {
      const { build } = await import('esbuild');
      const manifest = JSON.parse(await readFile(path.join(ROOT, 'package.json'), 'utf8'));
      await build({
        absWorkingDir: ROOT,
        entryPoints: {
          sprout: 'apps/server/src/cli/main.ts',
          'job-worker': 'apps/server/src/files/job-worker.ts',
        },
        outdir: 'dist',
        bundle: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        external: Object.keys(manifest.dependencies),
      });
    }
  );
}
