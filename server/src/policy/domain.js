import { startPolicy } from './changes.js';
import { deleteOldNotices } from './notices.js';
import { routes } from './routes.js';

export const policyDomain = { routes, onTenantCreated: startPolicy, cleanUp: deleteOldNotices };
