import { PassThrough } from 'node:stream';
import { CLIPBOARD_GUARD } from '@inro/rules/pageScripts.js';
import { Problem } from '../../platform/problem.js';
import { addedScripts, answerFailure, editPageHeaders } from '../pages.js';
import { answerHeaders, isRedirect } from './answerHeaders.js';
import { adaptPolicy } from './csp.js';
import { isDownload, refuseDownload } from './downloads.js';
import { answerRewritten } from './rewrittenAnswer.js';

const HTML = /^(text\/html|application\/xhtml\+xml)$/;
const WITH_LINKS = /^text\/(html|css)$|[/+](xml|json)$|(java|ecma)script$/;
const PAGE_DESTINATIONS = [undefined, 'document', 'frame', 'iframe', 'object', 'embed'];
const WORKER_DESTINATIONS = ['worker', 'sharedworker'];

const mediaTypeOf = (headers) =>
  String(headers['content-type'] ?? '')
    .split(/[;,]/, 1)[0]
    .trim()
    .toLowerCase();

function pageHeaders({ services, sites }, headers, scripts) {
  const own = String(headers['content-security-policy'] ?? '')
    .split(',')
    .filter(Boolean);
  const adapted = own.map((policy) => adaptPolicy(policy, sites.apps, scripts));
  headers['content-security-policy'] = [...adapted, sites.confiningPolicy];
  return editPageHeaders(services, headers);
}

function startAnswer(exchange, res, status, upstream, cookies) {
  const { services, req, actor, app } = exchange;
  const type = mediaTypeOf(upstream);
  if (status === 401 && app.options.signOn !== 'none' && req.headers['sec-fetch-mode'] === 'navigate') {
    // After a change of password, trying again would never help.
    const reason = app.options.signOn === 'basic' ? 'not_connected' : undefined;
    throw new Problem('connector_unauthorized', { connectorId: app.id, reason });
  }
  if (cookies.length > 0) res.setHeader('set-cookie', cookies);
  const hasBody = req.method !== 'HEAD' && status !== 204 && status !== 304 && upstream['content-length'] !== '0';
  if (hasBody && !isRedirect(status, upstream) && isDownload(req, type, upstream))
    return refuseDownload(exchange, res, type, upstream);

  let headers = answerHeaders(exchange, status, upstream);
  const destination = req.headers['sec-fetch-dest'];
  const isHtml = HTML.test(type);
  const isPage = PAGE_DESTINATIONS.includes(destination) && (isHtml || type.endsWith('xml'));
  const guards = actor.policy.copyPasteAllowed ? [] : [CLIPBOARD_GUARD];
  const scripts = isPage && isHtml ? [...guards, ...addedScripts(services)] : [];
  if (isPage || WORKER_DESTINATIONS.includes(destination)) headers = pageHeaders(exchange, headers, scripts);
  if (hasBody && status !== 206 && WITH_LINKS.test(type)) {
    const mayRemember = req.method === 'GET' && !/no-store/i.test(upstream['cache-control']);
    return answerRewritten(exchange, res, { status, headers, mayRemember, page: { isHtml, scripts } });
  }
  res.writeHead(status, headers);
  // A page counts an event stream as open from its headers, however late the first event is.
  if (type === 'text/event-stream') res.flushHeaders();
  return res;
}

/** Starts the answer to the page, and gives the stream that takes the app's body. */
export function answerFrom(exchange, res, status, upstream) {
  const { services, req, jar } = exchange;
  const { forPage, saved } = jar.take(upstream, req.url);
  if (!saved) return startAnswer(exchange, res, status, upstream, forPage);

  // The page's next request may reach another process, so the jar is stored first.
  const waiting = new PassThrough();
  saved
    .then(() => waiting.pipe(startAnswer(exchange, res, status, upstream, forPage)))
    .catch((error) => answerFailure(services, req, res, error));
  return waiting;
}
