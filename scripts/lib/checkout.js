import { buildServer, buildWeb } from './build.js';
import { installPackages, prepareSqlite } from './install.js';
import { together } from './process.js';

/** Installs and builds whatever is missing or stale, so that the server can run. */
export async function prepareCheckout() {
  await installPackages();
  await together([prepareSqlite(), buildServer(), buildWeb()]);
}

/**
 * The `sprout` arguments for those given to `npm start` or `npm run phone`.
 * @param {string[]} args
 */
export function serverArguments(args) {
  const rest = args.filter(arg => arg !== '--demo');
  return [rest.length < args.length ? 'demo' : 'start', ...rest];
}
