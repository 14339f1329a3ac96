import { sealedAccounts } from './accounts.js';
import { routes } from './routes.js';

export const connectorsDomain = { routes, sealedColumns: [sealedAccounts] };
