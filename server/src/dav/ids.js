import { createHash } from 'node:crypto';

// An id is `connector~collection~name`, so nothing about an item is stored here and its id outlives a change of key.
export const SEPARATOR = '~';

export const shortHash = (text, length) => createHash('sha256').update(text).digest('base64url').slice(0, length);

export const collectionIdOf = (connectorId, url) => connectorId + SEPARATOR + shortHash(url, 8);

// Most names are UUIDs, which compress to half as long as they stay readable.
const encodeName = (name) => name.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
const decodeName = (name) => name.replace(/_([2-7][0-9a-f])/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

export const itemIdOf = (collection, url) =>
  collection.id + SEPARATOR + encodeName(url.slice(url.lastIndexOf('/') + 1));

export function splitId(id) {
  const [connectorId, collectionHash, name = '', ...rest] = id.split(SEPARATOR);
  return { connectorId, collectionId: connectorId + SEPARATOR + collectionHash, name: decodeName(name), rest };
}

/** The address of the item with this name, or null for a name that would lead anywhere else. */
export function itemUrlOf(collection, name) {
  const url = collection.url + name;
  const isOneSegment = /^[^/\\?#]+$/.test(name) && !/(^|%2f|%5c)(\.|%2e){0,2}($|%2f|%5c)/i.test(name);
  return isOneSegment && new URL(url).href === url ? url : null;
}
