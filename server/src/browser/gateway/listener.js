import { Problem } from '../../platform/problem.js';
import { answerFailure } from '../pages.js';
import { originWithLabel, sitesOf } from '../sites.js';
import { passOf, redeemTicket, SIGN_ON_PATH } from '../tickets.js';
import { answerFrom } from './answer.js';
import { answerPreflight, checkSender, isPreflight } from './crossOrigin.js';
import { jarOf } from './jar.js';
import { upstreamRequest } from './request.js';
import { closeTunnels, tunnel } from './tunnel.js';
import { relay } from './upstream.js';
import { admitVisit, passScope } from './visits.js';

/** Whether a Host header names a gateway host, which is one label directly under GATEWAY_DOMAIN. */
function isGatewayHost({ gatewayDomain, publicUrl }, host = '') {
  const [, domain] = /^[^.]+\.([^:]+)/.exec(host) ?? [];
  return Boolean(domain) && domain.toLowerCase() === gatewayDomain && !publicUrl.endsWith(`//${host}`);
}

// Scheme and port come from the settings, because a proxy in front may have changed both.
const originOf = (settings, req) => originWithLabel(settings, req.headers.host.split('.', 1)[0].toLowerCase());

/** Checks a request against session, contract, hours, allowlist and sender, and gathers what serving it takes. */
async function admitExchange(services, req, stream) {
  if (!req.url.startsWith('/')) throw new Problem('invalid_request');
  const visit = await admitVisit(services, passOf(req));
  const { actor } = visit.watch;
  const sites = sitesOf(services, actor);
  const app = sites.appAt(originOf(services.settings, req), req.url);
  if (!app) throw new Problem('site_not_permitted');
  checkSender(req, sites, app);
  // A service worker would keep pages on the phone, and TRACE would echo the sign-on headers to the page.
  if (req.headers['service-worker'] || req.method === 'TRACE') {
    throw new Problem('forbidden', { message: 'The gateway does not pass this on.' });
  }
  visit.hold(stream, app.gatewayOrigin);
  return { services, req, visit, actor, sites, app, jar: await jarOf(services, actor.session.id, app.origin) };
}

async function serve(services, req, res) {
  if (req.url.startsWith(SIGN_ON_PATH)) {
    const redeemUrl = originOf(services.settings, req) + SIGN_ON_PATH;
    return redeemTicket(services, req, res, { redeemUrl, scope: passScope(services) });
  }
  if (isPreflight(req) && isGatewayHost(services.settings, req.headers.origin.split('//')[1])) {
    return answerPreflight(req, res);
  }
  const exchange = await admitExchange(services, req, res);
  return relay(exchange, await upstreamRequest(exchange), res, answerFrom);
}

export const gatewayListener = {
  matches: ({ settings }, req) => isGatewayHost(settings, req.headers.host),
  request: (services, req, res) => serve(services, req, res).catch((error) => answerFailure(services, req, res, error)),
  async upgrade(services, req, socket, head) {
    if (req.headers.upgrade.toLowerCase() !== 'websocket') throw new Problem('invalid_request');
    const exchange = await admitExchange(services, req, socket);
    await tunnel(exchange, await upstreamRequest(exchange), socket, head);
  },
  closeSockets: closeTunnels,
};
