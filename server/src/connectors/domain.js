import { sealedAccounts } from './accounts.js';
import { sealedLinks } from './links.js';
import { deleteExpiredLinks } from './linksSql.js';
import { sealedClientSecrets } from './oauth.js';
import { pageRoutes } from './pageRoutes.js';
import { routes } from './routes.js';

export const connectorsDomain = {
  routes: [...routes, ...pageRoutes],
  cleanUp: ({ db, clock }) => deleteExpiredLinks(db, new Date(clock.now())),
  sealedColumns: [sealedAccounts, sealedClientSecrets, sealedLinks],
};
