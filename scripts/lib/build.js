import { createHash } from 'node:crypto';
import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { makeInstallable } from './home-screen.js';
import { APP, expo, ROOT } from './process.js';
import { buildIfStale } from './stale.js';
import { writeWebFonts } from './web-fonts.js';

const SHARED_INPUTS = ['package-lock.json', 'packages/core', 'scripts/lib/build.js'];

export const WEB_ROOT = path.join(ROOT, 'dist/web');
export const SERVER_ENTRY = path.join(ROOT, 'dist/server/sprout.js');

/**
 * Writes each text file and font again as .gz and .br, which the server sends as they are.
 * @param {string} folder
 */
async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of names.filter(each => /\.(js|css|html|ttf)$/.test(each))) {
    const file = path.join(folder, name);
    const bytes = await readFile(file);
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  }
}

/**
 * Writes the service worker, headed by the list of files that it is to keep.
 * @param {string} folder
 */
async function addServiceWorker(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .map(file => file.replaceAll(path.sep, '/'))
    .filter(file => /^(index\.html$|_expo\/static\/|assets\/)/.test(file))
    .sort();
  const page = await readFile(path.join(folder, 'index.html'));
  const id = createHash('sha256').update(page).update(files.join()).digest('hex').slice(0, 16);
  const source = await readFile(path.join(APP, 'service-worker.js'), 'utf8');
  const release = `const RELEASE = ${JSON.stringify({ id, files })};\n`;
  await writeFile(path.join(folder, 'service-worker.js'), release + source);
}

/** Exports the app for the web into dist/web. */
export function buildWeb() {
  const inputs = [
    ...SHARED_INPUTS,
    'scripts/lib/web-fonts.js',
    'scripts/lib/home-screen.js',
    'apps/mobile',
  ];
  return buildIfStale({ label: 'Building the web app', inputs, output: WEB_ROOT }, async () => {
    // The web app talks to the server that it came from, whatever a phone build is told.
    const env = { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1', NODE_ENV: 'production' };
    await expo(['export', '--platform', 'web', '--output-dir', 'dist/web'], {
      env: { ...env, SPROUT_WEB_FONTS: await writeWebFonts() },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const exported = path.join(APP, 'dist/web');
    await makeInstallable(exported);
    await addServiceWorker(exported);
    await precompress(exported);
    await rm(WEB_ROOT, { recursive: true, force: true });
    await rename(exported, WEB_ROOT);
  });
}

/**
 * Copies the fonts that the PDF code names as `#fonts/...`, each with its licence. The server's
 * package.json maps that prefix to the font packages, and the root's maps it to dist/fonts.
 */
async function copyFonts() {
  const source = path.join(ROOT, 'apps/server/src/files/pdf/fonts.ts');
  const { resolve } = createRequire(source);
  for (const [, family, face] of (await readFile(source, 'utf8')).matchAll(
    /'#fonts\/(.+?)\/(.+?)'/g
  )) {
    for (const file of [`${family}/${face}`, `${family}/LICENSE_FONT`]) {
      await cp(resolve(`#fonts/${file}`), path.join(ROOT, 'dist/fonts', file));
    }
  }
}

async function bundleServer() {
  const { build } = await import('esbuild');
  const manifest = JSON.parse(await readFile(path.join(ROOT, 'package.json'), 'utf8'));
  await rm(path.dirname(SERVER_ENTRY), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      sprout: 'apps/server/src/cli/main.ts',
      'job-worker': 'apps/server/src/wiring/job-worker.ts',
    },
    outdir: path.dirname(SERVER_ENTRY),
    bundle: true,
    // What the source imports on first use stays out of the start-up.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  await copyFonts();
}

/** Bundles the server with `core` into dist/server, leaving the runtime dependencies outside. */
export function buildServer() {
  const inputs = [...SHARED_INPUTS, 'package.json', 'apps/server'];
  return buildIfStale({ label: 'Building the server', inputs, output: SERVER_ENTRY }, bundleServer);
}
