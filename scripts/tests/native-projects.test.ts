import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { APP, expo, ROOT } from '../lib/process.js';

test('the generated native projects can start, be uploaded twice, and keep data out of backups', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'sprout-prebuild-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const name of ['app.config.js', 'package.json', 'assets', 'plugins', 'src/config'])
    await cp(path.join(APP, name), path.join(folder, name), { recursive: true });
  await symlink(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  const template = path.join(ROOT, 'node_modules/expo/template.tgz');
  await expo(['prebuild', '--no-install', '--template', template], {
    cwd: folder,
    env: { SPROUT_BUILD: '42', EXPO_PUBLIC_API_URL: 'https://sprout.example.org', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const read = file => readFile(path.join(folder, file), 'utf8');

  const plist = await read('ios/Sprout/Info.plist');
  expect(plist).toContain('EXExpoAppSceneDelegate');
  expect(plist).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
  expect(plist).not.toContain('NSMicrophoneUsageDescription');
  const delegate = await read('ios/Sprout/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).toContain('isExcludedFromBackup = true');

  expect(await read('android/app/build.gradle')).toContain('versionCode 42');
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
});
