export { buildWeb as setup } from '../../scripts/lib/build.js';
