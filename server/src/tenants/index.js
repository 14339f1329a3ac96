export { announceAccessChange, onAccessChange } from './accessChanges.js';
export { accessVersionOf, findTenant, findTenantByCode, listTenants } from './sql.js';
export { changeTenant, createTenant, setContractActive, tenantWithCode } from './tenants.js';
