export { Layer as DialogLayer } from './Layer';
