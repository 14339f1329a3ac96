import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { isStorable } from '@inro/rules/fields.js';
import { found, validate } from '../problem.js';

const SHORT_ANSWER = 16_000;

// For a short answer, the compression middleware's stream and its trip to the thread pool cost more than gzip itself.
function sendJson(req, res, answer) {
  const json = JSON.stringify(answer);
  res.type('json');
  if (json.length > SHORT_ANSWER || !req.acceptsEncodings('gzip')) res.send(json);
  else res.set('Content-Encoding', 'gzip').send(gzipSync(json));
}

/**
 * The handler of one route: admit, read, validate, handle, answer. A route is
 * `{method, path, access?, feature?, query?, body?, readBody?, handle}`, where `query` and `body` are schemas and
 * `readBody` is the middleware that reads the body, or null. What `handle` returns is sent as JSON, and nothing
 * as 204, unless it has answered through `res` itself.
 */
export function endpoint(services, route, admit) {
  const readBody = route.readBody && promisify(route.readBody);
  return async (req, res) => {
    const actor = await admit(route, req);
    found(Object.values(req.params).every(isStorable));
    await readBody?.(req, res);
    const answer = await route.handle({
      services,
      actor,
      params: req.params,
      query: route.query && validate(route.query, req.query),
      body: route.body && validate(route.body, req.body ?? {}),
      req,
      res,
    });
    if (res.headersSent) return;
    if (answer === undefined) res.status(204).end();
    else sendJson(req, res, answer);
  };
}

export const bearerToken = (req) => /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1] ?? '';
