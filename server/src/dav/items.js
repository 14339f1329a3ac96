import { randomUUID } from 'node:crypto';
import { enabledConnectors } from '@inro/rules/connectors.js';
import { limits } from '@inro/rules/limits.js';
import { connectorOf } from '../connectors/index.js';
import { found, Problem } from '../platform/problem.js';
import { findCollection, listCollections } from './collections.js';
import { itemIdOf, itemUrlOf, shortHash, splitId } from './ids.js';
import { acrossLinks, withLink } from './links.js';
import { textOf } from './multistatus.js';

export const collectionsOf = (services, actor, protocol) => acrossLinks(services, actor, protocol, listCollections);

function inCollection(services, actor, protocol, id, work) {
  const { connectorId, collectionId } = splitId(id);
  connectorOf(actor, protocol.connectorType);
  const connector = enabledConnectors(actor.policy, protocol.connectorType).find(({ id }) => id === connectorId);
  return withLink(services, actor, protocol, found(connector), async (link) =>
    work(link.client, found(await findCollection(link, collectionId))),
  );
}

/** Runs `read`, and answers `unreadable` for an item that it cannot make sense of. */
export function orUnreadable(read) {
  try {
    return read();
  } catch (error) {
    // A parser's message quotes the item, so it stays out of the log.
    throw error instanceof Problem ? error : new Problem('unreadable');
  }
}

/**
 * Runs `work` on an item as it is now: `{id, text, version, collection, save(text), remove()}`. It is a `conflict`
 * if the item is not at the `version` asked for, or changes before it is saved.
 */
export const withItem = (services, actor, protocol, { id, version: expected }, work) =>
  inCollection(services, actor, protocol, id, async (client, collection) => {
    const url = found(itemUrlOf(collection, splitId(id).name));
    const { props } = found(await client.get(collection.url, url));
    const etag = found(textOf(props.getetag));
    const text = props[protocol.data]?.text;
    const version = shortHash(etag, 16);
    if (expected && expected !== version) throw new Problem('conflict');
    if (!text || text.length > limits.davItemBytes) throw new Problem('unreadable');
    return work({
      id: itemIdOf(collection, url),
      text,
      version,
      collection,
      save: (changed) => client.put(url, changed, etag),
      remove: () => client.delete(url, etag),
    });
  });

/** Adds `write(uid, collection)` to this collection, or else to the first that takes items. Gives the item's id. */
export async function createItem(services, actor, protocol, collectionId, write) {
  collectionId ??= (await collectionsOf(services, actor, protocol)).find(({ writable }) => writable)?.id;
  if (!collectionId) {
    throw new Problem('connector_refused', {
      message: 'The account has nowhere to save this.',
      reason: 'no_collection',
    });
  }
  return inCollection(services, actor, protocol, collectionId, async (client, collection) => {
    const uid = randomUUID();
    const url = `${collection.url}${uid}.${protocol.extension}`;
    await client.put(url, write(uid, collection));
    return itemIdOf(collection, url);
  });
}
