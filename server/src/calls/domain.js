import { routes } from './routes.js';
import { deleteEndedPauses } from './sql.js';

/** Collects `callerSources`, each `async (services, actor, e164)` giving `{name, company}` of those who have it. */
export const callsDomain = { routes, cleanUp: ({ db, clock }) => deleteEndedPauses(db, new Date(clock.now())) };
