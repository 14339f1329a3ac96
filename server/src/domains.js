import { auditDomain } from './audit/domain.js';
import { authDomain } from './auth/domain.js';
import { browserDomain } from './browser/domain.js';
import { calendarDomain } from './calendar/domain.js';
import { callsDomain } from './calls/domain.js';
import { chatDomain } from './chat/domain.js';
import { connectorsDomain } from './connectors/domain.js';
import { contactsDomain } from './contacts/domain.js';
import { directoryDomain } from './directory/domain.js';
import { filesDomain } from './files/domain.js';
import { gateDomain } from './gate/domain.js';
import { linksDomain } from './links/domain.js';
import { mailDomain } from './mail/domain.js';
import { operationsDomain } from './operations/domain.js';
import { policyDomain } from './policy/domain.js';
import { ssoDomain } from './sso/domain.js';
import { viewerDomain } from './viewer/domain.js';

/**
 * A domain plugs into the server with any of:
 * - `routes`: see platform/http/endpoint.js.
 * - `listeners`: `{matches, request?, upgrade, closeSockets}`, for traffic that bypasses the routes.
 * - `services(core)`: its real adapters, which an entry point may replace.
 * - `start(services)`, and `cleanUp(services)`, which deletes what has expired.
 * - `sealedColumns`: `{table, column, purpose}`, so that a new key can reseal them.
 * - whatever another domain collects with `contributions`.
 */
export const domains = [
  operationsDomain,
  auditDomain,
  policyDomain,
  authDomain,
  gateDomain,
  connectorsDomain,
  ssoDomain,
  filesDomain,
  viewerDomain,
  // Before chat, because a company app behind the gateway may have a /chat socket of its own.
  browserDomain,
  chatDomain,
  directoryDomain,
  callsDomain,
  mailDomain,
  calendarDomain,
  contactsDomain,
  // Last, because an app link such as /directory/:personId would also match the routes above.
  linksDomain,
];
