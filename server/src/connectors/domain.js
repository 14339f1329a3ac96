import { sealedAccounts } from './accounts.js';
import { sealedLinks } from './links.js';
import { deleteExpiredLinks } from './linksSql.js';
import { sealedClientSecrets } from './oauth.js';
import { pageRoutes } from './pageRoutes.js';
import { routes } from './routes.js';
import { deleteAccountsOf } from './sql.js';

export const connectorsDomain = {
  routes: [...routes, ...pageRoutes],
  onUserDisabled: (_services, tx, user) => deleteAccountsOf(tx, user),
  cleanUp: ({ db, clock }) => deleteExpiredLinks(db, new Date(clock.now())),
  sealedColumns: [sealedAccounts, sealedClientSecrets, sealedLinks],
};
