import { isStorable } from '@inro/rules/fields.js';
import { limits } from '@inro/rules/limits.js';
import { unescape } from 'node:querystring';
import { propfind } from 'tsdav';
import { accountFetch, withAccount } from '../connectors/index.js';
import { Problem } from '../platform/problem.js';

const PROPERTIES = { 'd:resourcetype': {}, 'd:getcontentlength': {}, 'd:getlastmodified': {}, 'd:getetag': {} };
const MAX_LISTING_BYTES = 32 * 1024 * 1024;
const HIDDEN_STATUSES = [403, 404, 410];

const segmentsOf = (url) => new URL(url).pathname.split('/').filter(Boolean).map(unescape);

/** A path is relative to the connector's address, unescaped, and ends in a slash for a folder. */
function urlOf({ baseUrl }, path) {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/') + path.split('/').map(encodeURIComponent).join('/');
  return url.href;
}

async function readBody(response, maxBytes, tooLarge) {
  if (!response.ok) {
    await response.body?.cancel();
    throw new Problem(HIDDEN_STATUSES.includes(response.status) ? 'not_found' : 'connector_refused');
  }
  const chunks = [];
  let size = 0;
  try {
    for await (const chunk of response.body) {
      size += chunk.length;
      if (size > maxBytes) break;
      chunks.push(chunk);
    }
  } catch (cause) {
    throw new Problem('connector_unavailable', { cause });
  }
  if (size > maxBytes) throw new Problem(tooLarge);
  return Buffer.concat(chunks);
}

const signedIn = (services, actor, connector, work) =>
  withAccount(services, actor, connector, (account) => work(accountFetch(services, actor.tenant, connector, account)));

function toEntry({ href, props }, url) {
  const segments = segmentsOf(new URL(href, url));
  const size = Number(props.getcontentlength) || 0;
  const modifiedAt = new Date(props.getlastmodified).toJSON() ?? undefined;
  const isFolder = props.resourcetype?.collection !== undefined;
  const version = JSON.stringify([props.getetag, modifiedAt, size]);
  return { depth: segments.length, name: segments.at(-1), isFolder, size, modifiedAt, version };
}

const describe = (services, actor, { connector, path }, depth) =>
  signedIn(services, actor, connector, async (fetch) => {
    const url = urlOf(connector, path);
    async function boundedFetch(...request) {
      const response = await fetch(...request);
      const body = await readBody(response, MAX_LISTING_BYTES, 'limit_reached');
      return new Response(body, { headers: { 'content-type': 'text/xml' } });
    }
    const answers = await propfind({ url, depth, props: PROPERTIES, fetch: boundedFetch });
    if (!answers[0]?.props) throw new Problem('connector_unavailable');
    return answers.filter(({ ok, href }) => ok && URL.canParse(href, url)).map((answer) => toEntry(answer, url));
  });

// A name becomes part of a path, so it must not be able to leave its folder.
const isPlainName = (name) => isStorable(name) && !/\/|^\.\.?$/.test(name);

export async function listEntries(services, actor, place) {
  const childDepth = segmentsOf(urlOf(place.connector, place.path)).length + 1;
  const entries = await describe(services, actor, place, '1');
  return entries.filter(({ depth, name }) => depth === childDepth && isPlainName(name));
}

export const describeEntry = async (services, actor, place) => (await describe(services, actor, place, '0'))[0];

export const fetchEntry = (services, actor, { connector, path }) =>
  signedIn(services, actor, connector, async (fetch) => {
    const response = await fetch(urlOf(connector, path), { signal: AbortSignal.timeout(limits.conversionMs) });
    return readBody(response, limits.viewedFileBytes, 'file_too_large');
  });
