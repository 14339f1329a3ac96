export { resealAll } from './reseal.js';
