import { installPackages } from './lib/install.js';
import { expo, main, step } from './lib/process.js';

await main(async () => {
  await installPackages();
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // React Native ships its bytecode compiler for Linux on x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await step('Bundling for iOS and Android', () =>
    expo(['export', ...platforms, ...bytecode, '--output-dir', 'dist/phones'])
  );
});
