import { auditFilterSchema, exportAudit, listAudit } from './log.js';

export const routes = [
  {
    method: 'GET',
    path: '/admin/audit',
    query: auditFilterSchema,
    handle: ({ services, actor, query }) => listAudit(services, actor, query),
  },
  {
    method: 'GET',
    path: '/admin/audit.csv',
    query: auditFilterSchema,
    handle: ({ services, actor, query, res }) => exportAudit(services, actor, query, res.attachment('audit.csv')),
  },
];
