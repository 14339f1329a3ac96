import { startSession } from '../server/src/auth/index.js';
import { createScratchDatabase } from './database.js';
import { freeHundredPorts } from './ports.js';
import { startProduct } from './product.js';
import { loadCompanies } from './sample/seed.js';

/** What `npm run dev` starts, on a database and ports of its own, with the preview as last built. */
export async function startScratchProduct(options) {
  const database = await createScratchDatabase();
  const port = await freeHundredPorts();
  const product = await startProduct({ databaseUrl: database.url, port, ...options }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const { services } = product.server;
  const companies = await loadCompanies(services);
  const users = { ...companies.aozora.users, ...companies.kurogane.users };
  return {
    ...product,
    services,
    companies,
    /** A new session's token for a sample person, such as `mika`. */
    tokenFor: async (handle) => (await startSession(services, users[handle])).token,
    async stop() {
      await product.stop();
      await database.drop();
    },
  };
}
