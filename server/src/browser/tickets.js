import { promisify } from 'node:util';
import { resolveSite, usesGateway } from '@inro/rules/companyApps.js';
import { pathOf } from '@inro/rules/hosts.js';
import { SECOND } from '@inro/rules/limits.js';
import { parse as parseCookies, serialize as serializeCookie } from 'cookie';
import express from 'express';
import { recordAudit } from '../audit/index.js';
import { admitSession } from '../gate/index.js';
import { hashSecret, newSecret } from '../platform/ids.js';
import { Problem } from '../platform/problem.js';
import { issuerOf } from './keys.js';
import { gatewayOriginOf } from './sites.js';
import { insertPass, insertTicket, selectSessionOfPass, takeTicket } from './sql.js';

const TICKET_MS = 30 * SECOND;

export const SIGN_ON_PATH = '/.inro/sign-on';
export const PASS_COOKIE = 'inro_pass';
export const sealedTargets = { table: 'web_tickets', column: 'sealed_target', purpose: 'web ticket' };

const readForm = promisify(express.urlencoded({ type: () => true, limit: '1kb' }));

export async function issueTicket(services, actor, { host, path }) {
  const { db, clock, sealer, settings } = services;
  const site = resolveSite(actor.policy, new URL(`https://${host}${path ?? ''}`));
  if (!site) throw new Problem('site_not_permitted');
  const { app } = site;
  const url = app && !path ? new URL(app.baseUrl) : site.url;

  const viaGateway = app && usesGateway(app);
  if (viaGateway && !settings.gatewayDomain) {
    throw new Problem('not_configured', { message: 'Company apps need the GATEWAY_DOMAIN setting.' });
  }
  const origin = viaGateway ? gatewayOriginOf(services, actor.tenant, url.origin) : url.origin;
  const redeemUrl = (viaGateway ? origin : issuerOf(services, actor.tenant)) + SIGN_ON_PATH;

  const ticket = newSecret();
  const expiresAt = new Date(clock.now() + TICKET_MS);
  const sealedTarget = sealer.sealJson(sealedTargets.purpose, { location: origin + pathOf(url), appId: app?.id });
  await insertTicket(db, {
    ticketHash: hashSecret(ticket),
    sessionId: actor.session.id,
    redeemUrl,
    sealedTarget,
    expiresAt,
  });
  return { ticket, url: redeemUrl, expiresAt };
}

export const passOf = (req) => parseCookies(req.headers.cookie ?? '')[PASS_COOKIE] ?? '';

// A pass for the gateway is none for the OpenID provider, nor the other way round.
const hashPass = (pass, { domain, path }) => hashSecret(`${domain} ${path} ${pass}`);

/** The actor whose session bought this pass, for the cookie scope `{domain?, path}`. */
export async function admitPass(services, pass, scope) {
  const sessionId = pass && (await selectSessionOfPass(services.db, hashPass(pass, scope)));
  if (!sessionId) throw new Problem('unauthorized');
  return admitSession(services, sessionId, { feature: 'browser' });
}

/** Trades the ticket that was posted to `redeemUrl` for a pass, and sends the browser on into the site. */
export async function redeemTicket(services, req, res, { redeemUrl, scope, staleCookies = [] }) {
  const { db, clock, sealer } = services;
  await readForm(req, res);
  const ticket = req.method === 'POST' && req.body?.ticket;
  const taken =
    typeof ticket === 'string' && (await takeTicket(db, hashSecret(ticket), redeemUrl, new Date(clock.now())));
  if (!taken) throw new Problem('unauthorized');
  const actor = await admitSession(services, taken.sessionId, { feature: 'browser' });
  const { location, appId } = sealer.openJson(sealedTargets.purpose, taken.sealedTarget);

  let pass = passOf(req);
  if ((await selectSessionOfPass(db, hashPass(pass, scope))) !== taken.sessionId) {
    pass = newSecret();
    await insertPass(db, hashPass(pass, scope), taken.sessionId);
  }
  if (appId) await recordAudit(db, actor, 'browser.signedOn', { connectorId: appId });

  const attributes = { ...scope, httpOnly: true, sameSite: 'lax', secure: redeemUrl.startsWith('https:') };
  const cookies = [
    serializeCookie(PASS_COOKIE, pass, attributes),
    ...staleCookies.map((name) => serializeCookie(name, '', { ...attributes, maxAge: 0 })),
  ];
  res.writeHead(303, { location, 'set-cookie': cookies, 'cache-control': 'no-store' }).end();
}
