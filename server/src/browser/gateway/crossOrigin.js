import { Problem } from '../../platform/problem.js';

/**
 * Every request arrives signed on, and all apps share one site, so SameSite cookies no longer keep them apart.
 * What can change something must therefore come from the app's own pages, or from an app that it accepts.
 */
export function checkSender({ method, headers }, sites, app) {
  const { origin, upgrade } = headers;
  const relation = headers['sec-fetch-site'];
  if (origin === app.gatewayOrigin || relation === 'same-origin') return;

  const onlyReads = (method === 'GET' || method === 'HEAD') && !upgrade;
  const sender = origin && sites.appAt(origin);
  if (onlyReads && (sender || !origin || origin === 'null')) return;
  if (!origin && !relation) return;
  if (sender && app.options.acceptsPostsFrom?.includes(sender.id)) return;
  throw new Problem('forbidden', { message: 'This app does not accept that request from another site.' });
}

export const isPreflight = ({ method, headers }) =>
  method === 'OPTIONS' && Boolean(headers.origin && headers['access-control-request-method']) && !headers.cookie;

/** A preflight carries no cookie, so the decision waits for the request itself and for the app's own CORS headers. */
export function answerPreflight({ headers }, res) {
  res.writeHead(204, {
    'access-control-allow-origin': headers.origin,
    'access-control-allow-credentials': 'true',
    'access-control-allow-methods': headers['access-control-request-method'],
    'access-control-allow-headers': headers['access-control-request-headers'] ?? '',
    'cache-control': 'no-store',
  });
  res.end();
}
