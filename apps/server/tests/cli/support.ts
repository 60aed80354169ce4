import { buildServer, SERVER_ENTRY } from '../../../../scripts/lib/build.js';
import { sproutCommand } from '../support/command';

await buildServer();

/** The built command, which starts several times faster than its source. */
export const sprout = sproutCommand([process.execPath, SERVER_ENTRY]);
