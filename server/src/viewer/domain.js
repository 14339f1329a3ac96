import { archiveEntries } from './entries.js';
import { sealed } from './jobs.js';
import { routes } from './routes.js';
import { deleteExpired } from './sql.js';
import { startConverting } from './worker.js';

export const viewerDomain = {
  routes,
  start: startConverting,
  cleanUp: ({ db, clock }) => deleteExpired(db, new Date(clock.now())),
  sealedColumns: Object.values(sealed),
  fileSources: [archiveEntries],
};
