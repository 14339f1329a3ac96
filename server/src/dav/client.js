import escapeXml from 'escape-html';
import { Problem } from '../platform/problem.js';
import { readMultistatus } from './multistatus.js';

const REFUSALS = { 404: 'not_found', 410: 'not_found', 412: 'conflict', 413: 'too_large', 429: 'rate_limited' };
const NO_CONDITION = '<c:filter test="allof"/>';

async function collect(resources) {
  const all = [];
  for await (const resource of resources) all.push(resource);
  return all;
}

/** The WebDAV requests that CalDAV and CardDAV share. In XML, `d:` is WebDAV and `c:` is the `protocol`. */
export function createClient(fetch, protocol) {
  const namespaces = `xmlns:d="DAV:" xmlns:c="${protocol.namespace}" xmlns:s="http://calendarserver.org/ns/"`;

  async function send(url, init, succeeded) {
    const response = await fetch(url, init);
    if (succeeded(response)) return response;
    await response.body?.cancel();
    throw new Problem(REFUSALS[response.status] ?? 'connector_refused');
  }

  async function* ask(method, url, { root, depth, props, rest = '' }) {
    const wanted = props.map((prop) => `<${prop}/>`).join('');
    const body = `<?xml version="1.0" encoding="utf-8"?><${root} ${namespaces}><d:prop>${wanted}</d:prop>${rest}</${root}>`;
    const headers = { depth, 'content-type': 'application/xml; charset=utf-8' };
    yield* readMultistatus(await send(url, { method, headers, body }, ({ status }) => status === 207));
  }

  async function write(url, init) {
    const response = await send(url, init, ({ ok }) => ok);
    await response.body?.cancel();
  }

  const withData = ['d:getetag', `c:${protocol.data}`];
  const multiget = (collectionUrl, urls) =>
    ask('REPORT', collectionUrl, {
      root: `c:${protocol.collection}-multiget`,
      depth: '1',
      props: withData,
      rest: urls.map((url) => `<d:href>${escapeXml(new URL(url).pathname)}</d:href>`).join(''),
    });

  return {
    propfind: (url, depth, props) => collect(ask('PROPFIND', url, { root: 'd:propfind', depth, props })),
    query: (collectionUrl, filter, { etagsOnly }) =>
      ask('REPORT', collectionUrl, {
        root: `c:${protocol.collection}-query`,
        depth: '1',
        props: etagsOnly ? ['d:getetag'] : withData,
        rest: filter ?? NO_CONDITION,
      }),
    multiget,
    // Proxies rewrite the ETag header of a GET when they compress it, but leave the one in a report alone.
    get: async (collectionUrl, url) => (await collect(multiget(collectionUrl, [url])))[0],
    /** Replaces the item that has this `etag` or, without one, creates it. */
    put(url, body, etag) {
      const condition = etag ? { 'if-match': etag } : { 'if-none-match': '*' };
      return write(url, { method: 'PUT', body, headers: { ...condition, 'content-type': protocol.contentType } });
    },
    delete: (url, etag) => write(url, { method: 'DELETE', headers: { 'if-match': etag } }),
  };
}
