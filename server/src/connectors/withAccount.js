import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@inro/rules/limits.js';
import { recordAudit } from '../audit/index.js';
import { Problem } from '../platform/problem.js';
import { AccountRejected, loadAccount, sealedAccounts } from './accounts.js';
import { refreshTokens } from './oauth.js';
import { endRefreshTurn, markAccountStale, takeRefreshTurn } from './sql.js';

const TURN_POLL_MS = 100;
const TURN_WAIT_MS = 20 * SECOND;

// Issuers that rotate refresh tokens revoke the grant when one is used twice, so all processes take turns.
async function waitForRefreshTurn(db, accountId) {
  for (let waited = 0; waited < TURN_WAIT_MS; waited += TURN_POLL_MS) {
    const turn = await takeRefreshTurn(db, accountId);
    if (!turn) break;
    if (turn.isMine) return turn.sealedSecret;
    await sleep(TURN_POLL_MS);
  }
  throw new Problem('connector_unavailable');
}

async function refreshed(services, tenant, connector, { id, accessToken }) {
  const { db, sealer } = services;
  let secret = sealer.openJson(sealedAccounts.purpose, await waitForRefreshTurn(db, id));
  try {
    // Otherwise, someone with an earlier turn has refreshed it.
    if (secret.accessToken === accessToken) secret = await refreshTokens(services, tenant, connector, secret);
    return { id, ...secret };
  } finally {
    await endRefreshTurn(db, id, sealer.sealJson(sealedAccounts.purpose, secret));
  }
}

async function withOneRefresh(services, tenant, connector, account, work) {
  if (!account.refreshToken) return work(account);
  const hasExpired = account.expiresAt && account.expiresAt <= services.clock.now();
  try {
    if (!hasExpired) return await work(account);
  } catch (error) {
    if (!(error instanceof AccountRejected)) throw error;
  }
  return work(await refreshed(services, tenant, connector, account));
}

/**
 * Runs `work(account)`, and again after one refresh if a token was refused. An account that is still refused is
 * stale: this session keeps getting 401, which signs it out, and any other is asked to connect the account again.
 */
export async function withAccount(services, actor, connector, work) {
  const details = { connectorId: connector.id };
  const { account, refusedSessions } = await loadAccount(services, actor, connector);
  if (refusedSessions.includes(actor.session?.id)) throw new Problem('connector_unauthorized', details);
  if (!account) throw new Problem('connector_not_connected', details);
  try {
    return await withOneRefresh(services, actor.tenant, connector, account, work);
  } catch (error) {
    if (!(error instanceof AccountRejected)) throw error;
    await markAccountStale(services.db, account.id, actor.session?.id);
    await recordAudit(services.db, actor, 'connector.accountRefused', details);
    throw new Problem('connector_unauthorized', details);
  }
}
