import { routes } from './routes.js';

export const auditDomain = { routes };
