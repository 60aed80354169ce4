import { pathToFileURL } from 'node:url';

import { SERVER_ENTRY } from './lib/build.js';
import { prepareCheckout, serverArguments } from './lib/checkout.js';
import { main, stopWithParent } from './lib/process.js';

await main(async () => {
  stopWithParent();
  await prepareCheckout();
  process.argv.push(...serverArguments(process.argv.splice(2)));
  await import(pathToFileURL(SERVER_ENTRY).href);
});
