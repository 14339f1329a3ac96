import { setImmediate } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import { HOUR, limits } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { listCollections } from './collections.js';
import { itemIdOf } from './ids.js';
import { acrossLinks } from './links.js';
import { textOf } from './multistatus.js';

const CACHE_BYTES = 64 * 1024 * 1024;
const MULTIGET_SIZE = 500;
const COLLECTIONS_AT_ONCE = 4;
const TURN_MS = 10;

const snapshotsOf = perProcess(() => new LRUCache({ max: 10_000, maxSize: CACHE_BYTES, ttl: 12 * HOUR }));

// An answer of 5xx has no cause; a server that could not be reached at all has one.
const failedOnQuery = (error) =>
  error.code === 'connector_refused' || (error.code === 'connector_unavailable' && !error.cause);

/** A collection's entries by address: `{id, etag, value}`, with no value where the item cannot be read. */
async function readEntries({ client, protocol }, collection, { filter, read }, known) {
  const entries = new Map();
  let turnStartedAt = performance.now();

  function valueOf(text) {
    try {
      return text.length > limits.davItemBytes ? undefined : read(text, collection);
    } catch (error) {
      if (error instanceof Problem) throw error;
      return undefined;
    }
  }

  /** Takes in what came with its data or is unchanged, and gives the addresses of the rest. */
  async function take(resources) {
    const wanted = [];
    for await (const { url, props } of resources) {
      const etag = textOf(props.getetag);
      const text = props[protocol.data]?.text;
      if (!etag || url.endsWith('/') || `${url}/` === collection.url) continue;
      if (known?.get(url)?.etag === etag) entries.set(url, known.get(url));
      else {
        entries.set(url, { id: itemIdOf(collection, url), etag, value: text ? valueOf(text) : undefined });
        if (!text) wanted.push(url);
      }
      if (performance.now() - turnStartedAt > TURN_MS) {
        await setImmediate();
        turnStartedAt = performance.now();
      }
    }
    return wanted;
  }

  // Servers differ in the queries that they understand, and one odd item can fail a whole one. All can list.
  const listPlainly = async () => take(await client.propfind(collection.url, '1', ['d:getetag']));
  const wanted = await take(client.query(collection.url, filter, { etagsOnly: Boolean(known) })).then(
    (urls) => (entries.size === 0 && !filter ? listPlainly() : urls),
    (error) => (failedOnQuery(error) ? listPlainly() : Promise.reject(error)),
  );
  while (wanted.length > 0) await take(client.multiget(collection.url, wanted.splice(0, MULTIGET_SIZE)));
  return entries;
}

async function readLink(link, view) {
  const snapshots = snapshotsOf(link.services);
  const key = `${link.key} ${view.key}`;
  const before = snapshots.get(key);
  const collections = await listCollections(link, { withChangeTags: Boolean(before) });

  const parts = await pLimit(COLLECTIONS_AT_ONCE).map(collections, async (collection) => {
    const { id, changeTag } = collection;
    const known = before?.find((part) => part.id === id);
    if (changeTag && changeTag === known?.changeTag) return known;
    // The copy gives the size, and frees the whole answers that V8 would keep for the strings cut from them.
    const packed = serialize(await readEntries(link, collection, view, known?.entries));
    return { id, changeTag, entries: deserialize(packed), size: packed.length };
  });
  snapshots.set(key, parts, { size: parts.reduce((sum, { size }) => sum + size, key.length) });
  return parts.flatMap(({ entries }) => [...entries.values()]);
}

/**
 * Every item that the person has in a `view`, as `{id, value}`, and the number that are `unreadable`.
 * A view is `{key, filter?, read(text, collection)}`. What `read` made is kept for the account, and used again only
 * after the connector has said, in this very call, that the item has not changed.
 */
export async function readItems(services, actor, protocol, view) {
  const entries = await acrossLinks(services, actor, protocol, (link) => readLink(link, view));
  const items = entries.filter(({ value }) => value);
  return { items, unreadable: entries.length - items.length };
}
