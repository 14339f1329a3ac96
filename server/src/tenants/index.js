export { announceAccessChange, onAccessChange } from './accessChanges.js';
export { findTenant, findTenantByCode } from './sql.js';
export { createTenant, setContractActive, tenantWithCode } from './tenants.js';
