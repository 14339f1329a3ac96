import { identify } from './flow.js';
import { routes } from './routes.js';
import { sealedSecrets } from './settings.js';
import { deleteExpiredFlows, selectSettings } from './sql.js';

export const ssoDomain = {
  routes,
  singleSignOn: { identify, isSetUp: async ({ db }, tenant) => Boolean(await selectSettings(db, tenant.id)) },
  sealedColumns: [sealedSecrets],
  cleanUp: ({ db, clock }) => deleteExpiredFlows(db, new Date(clock.now())),
};
