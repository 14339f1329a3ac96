import { sealedCookies } from './gateway/jar.js';
import { gatewayListener } from './gateway/listener.js';
import { sealedKeys } from './keys.js';
import { providerListener } from './provider/listener.js';
import { deleteExpiredRecords } from './provider/sql.js';
import { sealedRecords } from './provider/store.js';
import { routes } from './routes.js';
import { deleteExpiredTickets } from './sql.js';
import { sealedTargets } from './tickets.js';

function noteMissingGateway({ settings, log }) {
  if (!settings.gatewayDomain) log.warn('GATEWAY_DOMAIN is not set, so only company apps that use oidc will open.');
}

export const browserDomain = {
  routes,
  listeners: [gatewayListener, providerListener],
  start: [noteMissingGateway],
  sealedColumns: [sealedTargets, sealedCookies, sealedKeys, sealedRecords],
  async cleanUp({ db, clock }) {
    await deleteExpiredTickets(db, new Date(clock.now()));
    await deleteExpiredRecords(db, new Date(clock.now()));
  },
};
