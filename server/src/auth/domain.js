import { accountRoutes } from './accountRoutes.js';
import { adminRoutes } from './adminRoutes.js';
import { startSendingCodes } from './codeDelivery.js';
import { deleteExpiredCodes } from './codesSql.js';
import { routes } from './routes.js';
import { createSenders, reportMissingSenders } from './senders.js';
import { deleteExpiredSessions } from './sessionsSql.js';
import { forgetOldAttempts } from './signInLimits.js';

export const authDomain = {
  routes: [...routes, ...accountRoutes, ...adminRoutes],
  services: ({ settings }) => ({ senders: createSenders(settings) }),
  start: [reportMissingSenders, startSendingCodes],
  cleanUp: [
    ({ db, clock }) => deleteExpiredSessions(db, new Date(clock.now())),
    ({ db, clock }) => deleteExpiredCodes(db, new Date(clock.now())),
    forgetOldAttempts,
  ],
};
