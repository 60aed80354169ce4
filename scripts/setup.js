import { prepareCheckout } from './lib/checkout.js';
import { main } from './lib/process.js';

await main(prepareCheckout);
