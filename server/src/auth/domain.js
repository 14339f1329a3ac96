import { routes } from './routes.js';
import { deleteExpiredSessions } from './sessionsSql.js';

export const authDomain = {
  routes,
  cleanUp: ({ db, clock }) => deleteExpiredSessions(db, new Date(clock.now())),
};
