export { auditFilterSchema, exportAudit, listAudit } from './log.js';
export { recordAudit } from './sql.js';
