export const auditDomain = {};
