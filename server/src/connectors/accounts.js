import { enabledConnectors, personalConnectorTypes } from '@inro/rules/connectors.js';
import { recordAudit } from '../audit/index.js';
import { findUsers } from '../auth/index.js';
import { newId } from '../platform/ids.js';
import { found, Problem } from '../platform/problem.js';
import { currentPolicy } from '../policy/index.js';
import { markAccountStale, selectAccount, upsertAccount } from './sql.js';

export const sealedAccounts = { table: 'connector_accounts', column: 'sealed_secret', purpose: 'connector account' };

/** What an adapter throws when the connected system refuses the account. */
export class AccountRejected extends Error {}

// An account is good only for the use and the hosts that it was given for, so a changed policy cannot redirect it.
function hostsOf({ type, baseUrl, options, oauth }) {
  const addresses = [baseUrl, options.smtpUrl, oauth?.issuer].filter(Boolean);
  return [type, ...addresses.map((address) => new URL(address).host)].join(' ');
}

/** The enabled connector of a type: the first, or the one with this id. */
export function connectorOf({ policy }, type, id) {
  const connector = enabledConnectors(policy, type).find((candidate) => !id || candidate.id === id);
  if (!connector) throw new Problem('connector_missing');
  return connector;
}

/** Seals `secret` for one person or, without `userId`, for the whole company. */
export async function saveAccount({ db, sealer }, by, { connectorId, userId, ...secret }) {
  const tenantId = by.tenant.id;
  const connector = found((await currentPolicy(db, tenantId)).connectors.find(({ id }) => id === connectorId));
  if (userId) found((await findUsers(db, tenantId, [userId]))[0]);
  else if (personalConnectorTypes.includes(connector.type)) {
    throw new Problem('invalid_request', { message: `userId: A ${connector.type} account belongs to one person` });
  }
  const sealedSecret = sealer.sealJson(sealedAccounts.purpose, secret);
  await db.transaction(async (tx) => {
    await upsertAccount(tx, { id: newId(), tenantId, connectorId, userId, hosts: hostsOf(connector), sealedSecret });
    await recordAudit(tx, by, 'connector.accountSaved', { connectorId, userId });
  });
}

/** `{id, username, password}`, or null while the person has no working account. `id` changes with the secret. */
export async function findAccount({ db, sealer }, { tenant, user }, connector) {
  const owner = { tenantId: tenant.id, connectorId: connector.id, userId: user.id, hosts: hostsOf(connector) };
  const row = await selectAccount(db, owner);
  return row && !row.stale ? { id: row.id, ...sealer.openJson(sealedAccounts.purpose, row.sealedSecret) } : null;
}

/** Runs `work(account)`. A rejected account is marked stale, so that the person is asked to connect it again. */
export async function withAccount(services, actor, connector, work) {
  const account = await findAccount(services, actor, connector);
  if (!account) throw new Problem('connector_not_connected', { connectorId: connector.id });
  try {
    return await work(account);
  } catch (error) {
    if (!(error instanceof AccountRejected)) throw error;
    await markAccountStale(services.db, account.id);
    throw new Problem('connector_unauthorized', { connectorId: connector.id });
  }
}
