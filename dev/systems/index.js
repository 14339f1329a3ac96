import { startAccounts } from './accounts/index.js';
import { startChat } from './chat/index.js';
import { startDav } from './dav/index.js';
import { startDirectory } from './directory/index.js';
import { startMail } from './mail/index.js';
import { startPolicy } from './policy/index.js';
import { startStorage } from './storage/index.js';
import { startWebApps } from './webApps/index.js';

/**
 * What stands in for the world around Inro, in the order of seeding. Each takes `{firstPort, serverPort}`, may use
 * ten ports, and returns any of: `environment` and `given` for the server, `seed(services, companies)` to run once
 * for a database, `addControls(router, services)` for the panel, and `stop()`.
 */
export const systems = {
  policy: startPolicy,
  accounts: startAccounts,
  directory: startDirectory,
  storage: startStorage,
  chat: startChat,
  webApps: startWebApps,
  mail: startMail,
  dav: startDav,
};
