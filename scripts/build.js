import { buildServer, buildWeb } from './lib/build.js';
import { installPackages } from './lib/install.js';
import { main, together } from './lib/process.js';

await main(async () => {
  await installPackages();
  await together([buildServer(), buildWeb()]);
});
