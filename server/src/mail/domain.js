import { DAY } from '@inro/rules/limits.js';
import { attachmentSource } from './attachments.js';
import { checkMailAccount } from './connections.js';
import { publicFetch } from './remoteImages.js';
import { routes } from './routes.js';
import { sealedCopies } from './sentCopies.js';
import { deleteSendsBefore } from './sql.js';

const SENDS_KEPT_MS = 30 * DAY;

export const mailDomain = {
  routes,
  services: () => ({ publicFetch }),
  fileSources: [attachmentSource],
  accountChecks: [{ type: 'mail', check: checkMailAccount }],
  cleanUp: ({ db, clock }) => deleteSendsBefore(db, new Date(clock.now() - SENDS_KEPT_MS)),
  sealedColumns: [sealedCopies],
};
