import { linkNewUser } from './accounts.js';
import { adminRoutes } from './adminRoutes.js';
import { routes } from './routes.js';

/** Collects `suggestionSources`, each `async (services, actor, q)` giving `{name, email}` of those who match. */
export const directoryDomain = { routes: [...routes, ...adminRoutes], onUserAdded: linkNewUser };
