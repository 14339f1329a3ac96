import { MINUTE, SECOND } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { connectorOf, withAccount } from '../connectors/index.js';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { checkedEndpoint } from './endpoint.js';
import { checkImap, createImapClient, toImapFailure } from './imap.js';
import { withSmtpConnection } from './smtp.js';

const IMAP_CONNECTIONS_PER_PERSON = 3;
const SMTP_CONNECTIONS_PER_PERSON = 2;
const PEOPLE_KEPT_CONNECTED = 1000;
// An open connection outlives a changed password, so it has to sign in again now and then.
const REUSE_MS = 15 * MINUTE;
const USUAL_MS = 20 * SECOND;
const SLOWEST_BYTES_PER_MS = 500;

const poolsOf = perProcess((services) => {
  const pools = new LRUCache({
    max: PEOPLE_KEPT_CONNECTED,
    dispose(pool) {
      pool.isClosed = true;
      pool.idle.forEach((client) => client.close());
    },
  });
  services.onStop(() => pools.clear());
  return pools;
});

function poolFor(services, tenant, connector, account) {
  const pools = poolsOf(services);
  const key = [account.id, connector.baseUrl, ...tenant.privateNetworks].join(' ');
  if (!pools.has(key)) {
    pools.set(key, { idle: [], imap: pLimit(IMAP_CONNECTIONS_PER_PERSON), smtp: pLimit(SMTP_CONNECTIONS_PER_PERSON) });
  }
  return pools.get(key);
}

function withPool(services, actor, work) {
  const connector = connectorOf(actor, 'mail');
  return withAccount(services, actor, connector, (account) =>
    work({ connector, account, pool: poolFor(services, actor.tenant, connector, account) }),
  );
}

async function lendClient(services, tenant, { pool, connector, account }, deadline, work) {
  let client;
  const hangUp = () => client?.close();
  deadline.throwIfAborted();
  deadline.addEventListener('abort', hangUp);
  try {
    while ((client = pool.idle.pop())) {
      // This finds a dead connection before any work depends on it, and lets the server tell of new mail.
      if (client.usable && services.clock.now() < client.context.reusableUntil) await client.noop();
      else client.close();
      deadline.throwIfAborted();
      if (client.usable) return await work(client, connector);
    }
    client = createImapClient(await checkedEndpoint(services, tenant, connector.baseUrl), account);
    client.context = { reusableUntil: services.clock.now() + REUSE_MS };
    deadline.throwIfAborted();
    await client.connect();
    return await work(client, connector);
  } catch (error) {
    // imapflow reports some commands that a lost connection cut short as refused, or as finding nothing.
    const wasCutShort = error instanceof Problem && client && !client.usable;
    throw wasCutShort ? new Problem('connector_unavailable') : error;
  } finally {
    deadline.removeEventListener('abort', hangUp);
    if (client?.usable && !pool.isClosed) pool.idle.push(client);
    else hangUp();
  }
}

/**
 * Runs `work(client, connector)` alone on one of the person's IMAP connections, and hangs up on a slow server.
 * Work that carries many `bytes` gets longer.
 */
export const withImap = (services, actor, work, { bytes = 0 } = {}) =>
  withPool(services, actor, async (mailbox) => {
    const deadline = AbortSignal.timeout(USUAL_MS + Math.ceil(bytes / SLOWEST_BYTES_PER_MS));
    try {
      return await mailbox.pool.imap(() => lendClient(services, actor.tenant, mailbox, deadline, work));
    } catch (error) {
      throw toImapFailure(error);
    }
  });

export const withSmtp = (services, actor, work) =>
  withPool(services, actor, ({ pool, connector, account }) =>
    pool.smtp(async () =>
      withSmtpConnection(await checkedEndpoint(services, actor.tenant, connector.options.smtpUrl), account, work),
    ),
  );

/** Both servers are asked, or an account that only one accepts would sign its owner out at the first send. */
export async function checkMailAccount(services, tenant, { baseUrl, options }, account) {
  await checkImap(await checkedEndpoint(services, tenant, baseUrl), account);
  await withSmtpConnection(await checkedEndpoint(services, tenant, options.smtpUrl), account, () => {});
}
