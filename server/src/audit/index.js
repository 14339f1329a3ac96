export { recordAudit } from './sql.js';
