import { startPolicy } from './changes.js';
import { routes } from './routes.js';

export const policyDomain = { routes, onTenantCreated: startPolicy };
