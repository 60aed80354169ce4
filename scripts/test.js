import { installPackages, prepareSqlite } from './lib/install.js';
import { APP, main, oneByOne, runTool, step } from './lib/process.js';

await main(async () => {
  await installPackages();
  await prepareSqlite();
  const env = { TEST_DATABASE_URL: undefined };
  const suites = [
    () =>
      step('Testing core and the server', () =>
        runTool('vitest', ['run', '--project=unit'], { env })
      ),
    () => step('Testing the app', () => runTool('jest', [], { cwd: APP, env })),
  ];
  await oneByOne(suites);
});
