import { deserialize, serialize } from 'node:v8';
import { HOUR } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { perProcess } from '../platform/process.js';
import { knownCollections, listCollections } from './collections.js';
import { readEntries } from './entries.js';
import { acrossLinks } from './links.js';
import { textOf } from './multistatus.js';

const CACHE_BYTES = 64 * 1024 * 1024;
const COLLECTIONS_AT_ONCE = 4;

const snapshotsOf = perProcess(() => new LRUCache({ max: 10_000, maxSize: CACHE_BYTES, ttl: 12 * HOUR }));
const firstReadingsOf = perProcess(() => new Map());

async function changeTagOf({ client }, { url }) {
  const [collection] = await client.propfind(url, '0', ['s:getctag']);
  return textOf(collection?.props.getctag);
}

async function readCollection(link, collection, view, known) {
  // Some servers read every item to make the tag. It pays only where it can save listing them all again.
  const changeTag = known && !view.filter && (await changeTagOf(link, collection));
  if (changeTag && changeTag === known.changeTag) return known;
  const entries = await readEntries(link, collection, view, known?.entries);
  const isWhole = [...entries.values()].every(({ etag }) => etag);
  // The copy gives the size, and frees the whole answers that V8 would keep for the strings cut from them.
  const packed = serialize({ id: collection.id, changeTag: isWhole && changeTag, entries });
  return { ...deserialize(packed), size: packed.length };
}

async function refreshSnapshot(link, view, key) {
  const snapshots = snapshotsOf(link.services);
  const before = snapshots.get(key);
  const inTurn = pLimit(COLLECTIONS_AT_ONCE);
  const readings = {};
  function read(collection) {
    const known = before?.find(({ id }) => id === collection.id);
    return (readings[collection.id] ??= inTurn(readCollection, link, collection, view, known));
  }

  // Collections rarely come or go, so reading starts at once. A failure counts only if the collection is still there.
  for (const collection of knownCollections(link)) read(collection).catch(() => {});
  const parts = await Promise.all((await listCollections(link)).map(read));
  snapshots.set(key, parts, { size: parts.reduce((sum, { size }) => sum + size, key.length) });
  return parts.flatMap(({ entries }) => [...entries.values()]);
}

/** A first reading downloads everything, pictures too. Searches typed meanwhile wait for it, and then only check. */
async function readLink(link, view) {
  const key = `${link.key} ${view.key}`;
  const firstReadings = firstReadingsOf(link.services);
  if (firstReadings.has(key)) await firstReadings.get(key);
  const reading = refreshSnapshot(link, view, key);
  if (snapshotsOf(link.services).has(key)) return reading;
  firstReadings.set(key, reading);
  return reading.finally(() => firstReadings.delete(key));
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
