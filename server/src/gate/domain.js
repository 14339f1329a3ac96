import { deleteSpentExtraTime } from './extraTimeSql.js';
import { routes } from './routes.js';

export const gateDomain = { routes, cleanUp: ({ db, clock }) => deleteSpentExtraTime(db, new Date(clock.now())) };
