import { takesAccount } from '@inro/rules/connectors.js';
import { limits } from '@inro/rules/limits.js';
import { admitSession } from '../gate/index.js';
import { hashSecret, newSecret } from '../platform/ids.js';
import { found, Problem } from '../platform/problem.js';
import { AccountRejected, hostsOf, storeAccount } from './accounts.js';
import { checkAccount } from './checks.js';
import {
  addWrongPasswords,
  closeLink,
  countWrongPasswords,
  insertLink,
  redeemLink,
  selectOpenLink,
} from './linksSql.js';
import { redeemConsent } from './oauth.js';

/*
 * A link to the "Connect your account" page can be passed on, so the page itself attaches nothing. It sends a code to
 * the app on the phone where the password was typed, and only the session that asked for the link can redeem that.
 */

export const sealedLinks = { table: 'connector_links', column: 'sealed_state', purpose: 'connector link' };

const { windowMs: LINK_MS, perAccountAndAddress: MOST_WRONG_PASSWORDS } = limits.failedSignIns;

const connectable = ({ policy }, connectorId) =>
  found(
    policy.connectors.find((connector) => connector.id === connectorId && connector.enabled && takesAccount(connector)),
  );

function unchangedConnector(actor, { connectorId, hosts }) {
  const connector = connectable(actor, connectorId);
  found(hostsOf(connector) === hosts);
  return connector;
}

export async function createLink({ db, sealer, clock, settings }, actor, { connectorId, returnUrl }) {
  const secret = newSecret();
  const state = { connectorId, hosts: hostsOf(connectable(actor, connectorId)), returnUrl, verifier: newSecret() };
  await insertLink(db, {
    linkHash: hashSecret(secret),
    userId: actor.user.id,
    sessionId: actor.session.id,
    sealedState: sealer.sealJson(sealedLinks.purpose, state),
    expiresAt: new Date(clock.now() + LINK_MS),
  });
  return { url: `${settings.publicUrl}/connect/${secret}` };
}

/** `{secret, actor, connector, state}`, for as long as the link is unused and its session may work. */
export async function openLink(services, secret) {
  const row = found(await selectOpenLink(services.db, hashSecret(secret), new Date(services.clock.now())));
  const actor = await admitSession(services, row.sessionId);
  const state = services.sealer.openJson(sealedLinks.purpose, row.sealedState);
  return { secret, actor, connector: unchangedConnector(actor, state), state };
}

async function returnWithCode({ db, sealer }, { secret, state }, account) {
  const code = newSecret();
  const sealedState = sealer.sealJson(sealedLinks.purpose, { ...state, account });
  found(await closeLink(db, hashSecret(secret), { codeHash: hashSecret(code), sealedState }));
  return `${state.returnUrl}?code=${code}`;
}

/** The address that leads back to the app, once the connected system has accepted `account`. */
export async function submitPassword(services, link, account) {
  const { db, clock } = services;
  const { actor, connector } = link;
  const linkHash = hashSecret(link.secret);
  found(!connector.oauth);
  // A try counts as wrong until it is known not to be, so that a burst of them cannot outrun the limit.
  await addWrongPasswords(db, linkHash, 1);
  let isWrong = false;
  try {
    const count = await countWrongPasswords(db, actor.user.id, new Date(clock.now()));
    if (count > MOST_WRONG_PASSWORDS) throw new Problem('rate_limited');
    await checkAccount(services, actor.tenant, connector, account);
  } catch (error) {
    isWrong = error instanceof AccountRejected;
    throw error;
  } finally {
    if (!isWrong) await addWrongPasswords(db, linkHash, -1);
  }
  return returnWithCode(services, link, account);
}

/** Likewise for the issuer's answer, whose query is `search`. */
export async function submitConsent(services, link, search) {
  const { actor, connector, secret, state } = link;
  found(connector.oauth);
  const account = await redeemConsent(services, actor, connector, { search, state: secret, verifier: state.verifier });
  await checkAccount(services, actor.tenant, connector, account);
  return returnWithCode(services, link, account);
}

export async function redeemCode(services, actor, code) {
  const { db, sealer, clock } = services;
  const row = await redeemLink(db, {
    codeHash: hashSecret(code),
    sessionId: actor.session.id,
    now: new Date(clock.now()),
    sealedNothing: sealer.sealJson(sealedLinks.purpose, null),
  });
  const state = sealer.openJson(sealedLinks.purpose, found(row).sealedState);
  const connector = unchangedConnector(actor, state);
  await storeAccount(services, actor, { connector, userId: actor.user.id, secret: state.account });
}
