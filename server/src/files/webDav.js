import { unescape } from 'node:querystring';
import { isStorable } from '@inro/rules/fields.js';
import { limits } from '@inro/rules/limits.js';
import { accountFetch, withAccount } from '../connectors/index.js';
import { hasChild, readMultistatus, textOf } from '../dav/index.js';
import { Problem } from '../platform/problem.js';
import { readAtMost } from '../platform/streams.js';

const PROPFIND = `<?xml version="1.0" encoding="utf-8"?>
<propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/><getlastmodified/><getetag/></prop></propfind>`;
const HIDDEN_STATUSES = [403, 404, 410];

const segmentsOf = (url) => new URL(url).pathname.split('/').filter(Boolean).map(unescape);

/** A path is relative to the connector's address, unescaped, and ends in a slash for a folder. */
function urlOf({ baseUrl }, path) {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/') + path.split('/').map(encodeURIComponent).join('/');
  return url.href;
}

const request = (services, actor, { connector, path }, options, read) =>
  withAccount(services, actor, connector, async (account) => {
    const response = await accountFetch(services, actor.tenant, connector, account)(urlOf(connector, path), options);
    if (response.ok) return read(response);
    await response.body?.cancel();
    throw new Problem(HIDDEN_STATUSES.includes(response.status) ? 'not_found' : 'connector_refused');
  });

function toEntry({ url, props }) {
  const segments = segmentsOf(url);
  const size = Number(textOf(props.getcontentlength)) || 0;
  const modifiedAt = new Date(textOf(props.getlastmodified)).toJSON() ?? undefined;
  return {
    depth: segments.length,
    name: segments.at(-1),
    isFolder: hasChild(props.resourcetype, 'collection'),
    size,
    modifiedAt,
    version: JSON.stringify([textOf(props.getetag), modifiedAt, size]),
  };
}

async function readEntries(response) {
  const entries = [];
  for await (const resource of readMultistatus(response)) {
    // What the person may not see is listed with an error in place of its properties.
    if (Object.keys(resource.props).length > 0) entries.push(toEntry(resource));
  }
  return entries;
}

function describe(services, actor, place, depth) {
  const options = { method: 'PROPFIND', headers: { depth, 'content-type': 'text/xml' }, body: PROPFIND };
  return request(services, actor, place, options, readEntries);
}

// A name becomes part of a path, so it must not be able to leave its folder.
const isPlainName = (name) => isStorable(name) && !/\/|^\.\.?$/.test(name);

export async function listEntries(services, actor, place) {
  const childDepth = segmentsOf(urlOf(place.connector, place.path)).length + 1;
  const entries = await describe(services, actor, place, '1');
  return entries.filter(({ depth, name }) => depth === childDepth && isPlainName(name));
}

export const describeEntry = async (services, actor, place) => (await describe(services, actor, place, '0'))[0];

export const fetchEntry = (services, actor, place) =>
  request(services, actor, place, { signal: AbortSignal.timeout(limits.conversionMs) }, async ({ body }) => {
    const bytes = await readAtMost(body, limits.viewedFileBytes).catch((cause) => {
      throw new Problem('connector_unavailable', { cause });
    });
    if (!bytes) throw new Problem('file_too_large');
    return bytes;
  });
