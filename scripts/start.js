import { pathToFileURL } from 'node:url';

import { SERVER_ENTRY } from './lib/build.js';
import { prepareCheckout, serverArguments } from './lib/checkout.js';
import { main } from './lib/process.js';

await main(async () => {
  await prepareCheckout();
  // The server runs in this process, so a stop signal reaches it directly.
  process.argv.push(...serverArguments(process.argv.splice(2)));
  await import(pathToFileURL(SERVER_ENTRY).href);
});
