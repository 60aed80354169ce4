// The worker's entry when the server runs from source: a thread does not inherit tsx's loader.
import { register } from 'tsx/esm/api';

register();

const { default: runTask } = await import('./job-worker');
export default runTask;
