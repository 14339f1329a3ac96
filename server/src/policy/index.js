export { changePolicy } from './changes.js';
export { currentPolicy } from './sql.js';
