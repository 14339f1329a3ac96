import { unescape } from 'node:querystring';
import { Readable } from 'node:stream';
import { isStorable } from '@inro/rules/fields.js';
import { limits } from '@inro/rules/limits.js';
import { accountFetch, withAccount } from '../connectors/index.js';
import { Problem } from '../platform/problem.js';
import { readMultistatus } from './multistatus.js';

const PROPFIND = `<?xml version="1.0" encoding="utf-8"?>
<propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/><getlastmodified/><getetag/></prop></propfind>`;
const MAX_LISTING_BYTES = 32 * 1024 * 1024;
const HIDDEN_STATUSES = [403, 404, 410];

const segmentsOf = (url, base) => new URL(url, base).pathname.split('/').filter(Boolean).map(unescape);

/** A path is relative to the connector's address, unescaped, and ends in a slash for a folder. */
function urlOf({ baseUrl }, path) {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/') + path.split('/').map(encodeURIComponent).join('/');
  return url.href;
}

async function* chunksOf(response, maxBytes, tooLarge) {
  if (!response.ok) {
    await response.body?.cancel();
    throw new Problem(HIDDEN_STATUSES.includes(response.status) ? 'not_found' : 'connector_refused');
  }
  let size = 0;
  try {
    for await (const chunk of response.body) {
      size += chunk.length;
      if (size > maxBytes) break;
      yield chunk;
    }
  } catch (cause) {
    throw new Problem('connector_unavailable', { cause });
  }
  if (size > maxBytes) throw new Problem(tooLarge);
}

const signedIn = (services, actor, connector, work) =>
  withAccount(services, actor, connector, (account) => work(accountFetch(services, actor.tenant, connector, account)));

function toEntry(facts, url) {
  const segments = segmentsOf(facts.get('href'), url);
  const size = Number(facts.get('getcontentlength')) || 0;
  const modifiedAt = new Date(facts.get('getlastmodified')).toJSON() ?? undefined;
  const version = JSON.stringify([facts.get('getetag'), modifiedAt, size]);
  return {
    depth: segments.length,
    name: segments.at(-1),
    isFolder: facts.has('collection'),
    size,
    modifiedAt,
    version,
  };
}

const describe = (services, actor, { connector, path }, depth) =>
  signedIn(services, actor, connector, async (fetch) => {
    const url = urlOf(connector, path);
    const response = await fetch(url, {
      method: 'PROPFIND',
      headers: { depth, 'content-type': 'text/xml' },
      body: PROPFIND,
    });
    return (await readMultistatus(chunksOf(response, MAX_LISTING_BYTES, 'limit_reached')))
      .filter((facts) => facts.has('propstat') && URL.canParse(facts.get('href'), url))
      .map((facts) => toEntry(facts, url));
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
    return Buffer.concat(await Readable.from(chunksOf(response, limits.viewedFileBytes, 'file_too_large')).toArray());
  });
