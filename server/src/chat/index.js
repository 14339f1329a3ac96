export { pushToSession } from './signals.js';
