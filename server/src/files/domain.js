import { findSandboxing, reportMissingPrograms } from '../sandbox/index.js';
import { sealedChunks } from './blobs.js';
import { routes } from './routes.js';
import { deleteExpiredBlobs } from './sql.js';
import { storageFiles } from './storage.js';
import { ownFiles, sealedPictures } from './stored.js';

export const filesDomain = {
  routes,
  services: () => ({ sandboxing: findSandboxing() }),
  start: reportMissingPrograms,
  cleanUp: ({ db, clock }) => deleteExpiredBlobs(db, new Date(clock.now())),
  sealedColumns: [sealedChunks, sealedPictures],
  fileSources: [storageFiles, ownFiles],
};
