import { enabledConnectors, personalConnectorTypes } from '@inro/rules/connectors.js';
import { recordAudit } from '../audit/index.js';
import { findUsers } from '../auth/index.js';
import { newId } from '../platform/ids.js';
import { found, Problem } from '../platform/problem.js';
import { currentPolicy } from '../policy/index.js';
import { deleteAccount, selectAccount, selectAccounts, upsertAccount } from './sql.js';

export const sealedAccounts = { table: 'connector_accounts', column: 'sealed_secret', purpose: 'connector account' };

/** What an adapter throws when the connected system refuses the account. */
export class AccountRejected extends Error {}

/** An account is good only for the use and the hosts that it was given for, so a changed policy cannot redirect it. */
export function hostsOf({ type, baseUrl, options, oauth }) {
  const addresses = [baseUrl, options.smtpUrl, oauth?.issuer].filter(Boolean);
  return [type, ...addresses.map((address) => new URL(address).host)].join(' ');
}

/** The enabled connector of a type: the first, or the one with this id. */
export function connectorOf({ policy }, type, id) {
  const connector = enabledConnectors(policy, type).find((candidate) => !id || candidate.id === id);
  if (!connector) throw new Problem('connector_missing');
  return connector;
}

/** For administrators, who may prepare a connector before they enable it. */
export async function configuredConnector(db, tenant, connectorId) {
  const connector = (await currentPolicy(db, tenant.id)).connectors.find(({ id }) => id === connectorId);
  if (!connector) throw new Problem('not_found', { message: 'The policy has no connector with this id.' });
  return connector;
}

/** Seals `secret` for one person or, without `userId`, for the whole company. */
export async function saveAccount(services, by, { connectorId, userId, ...secret }) {
  const connector = await configuredConnector(services.db, by.tenant, connectorId);
  if (userId) found((await findUsers(services.db, by.tenant.id, [userId]))[0]);
  else if (personalConnectorTypes.includes(connector.type)) {
    throw new Problem('invalid_request', { message: `userId: A ${connector.type} account belongs to one person` });
  }
  await storeAccount(services, by, { connector, userId, secret });
}

export async function storeAccount({ db, sealer }, by, { connector, userId, secret }) {
  const owner = { tenantId: by.tenant.id, connectorId: connector.id, userId };
  const sealedSecret = sealer.sealJson(sealedAccounts.purpose, secret);
  await db.transaction(async (tx) => {
    await upsertAccount(tx, { id: newId(), ...owner, hosts: hostsOf(connector), sealedSecret });
    await recordAudit(tx, by, 'connector.accountSaved', { connectorId: connector.id, userId });
  });
}

export const removeAccount = ({ db }, by, { connectorId, userId }) =>
  db.transaction(async (tx) => {
    found(await deleteAccount(tx, { tenantId: by.tenant.id, connectorId, userId }));
    await recordAudit(tx, by, 'connector.accountRemoved', { connectorId, userId });
  });

/** Who has an account for a connector, and whether it can be used. The shared one has no email. */
export async function listAccounts({ db }, { tenant }, connectorId) {
  const hosts = hostsOf(await configuredConnector(db, tenant, connectorId));
  const rows = await selectAccounts(db, { tenantId: tenant.id, connectorId });
  const userIds = rows.map(({ userId }) => userId);
  const emails = new Map((await findUsers(db, tenant.id, userIds)).map(({ id, email }) => [id, email]));
  return rows.map((row) => ({ email: emails.get(row.userId) ?? null, connected: !row.stale && row.hosts === hosts }));
}

/** `account` is null unless it can be used. `refusedSessions` are those in which the connected system refused it. */
export async function loadAccount({ db, sealer }, { tenant, user }, connector) {
  const owner = { tenantId: tenant.id, connectorId: connector.id, userId: user.id, hosts: hostsOf(connector) };
  const row = await selectAccount(db, owner);
  return {
    account: row && !row.stale ? { id: row.id, ...sealer.openJson(sealedAccounts.purpose, row.sealedSecret) } : null,
    refusedSessions: row?.refusedSessions ?? [],
  };
}

/**
 * `{id, username}` with a `password` or an `accessToken`, or null while the person has no working account.
 * `id` changes when the account is connected anew, but not when its token is refreshed.
 */
export const findAccount = async (services, actor, connector) =>
  (await loadAccount(services, actor, connector)).account;
