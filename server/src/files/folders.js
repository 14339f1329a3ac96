import { enabledConnectors } from '@inro/rules/connectors.js';
import { MINUTE } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import { connectorOf } from '../connectors/index.js';
import { found } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { partsOf, toFileItem } from './items.js';
import { byName, pageOfFiles } from './listing.js';
import { insertStoragePaths } from './sql.js';
import { findPlace, placeOf } from './storage.js';
import { listEntries } from './webDav.js';

// What operating systems and Office leave beside people's files.
const CLUTTER = /^(\.|~\$|thumbs\.db$|desktop\.ini$)/i;

const ORDERS = {
  name: () => 0,
  newest: (a, b) => (Date.parse(b.modifiedAt) || 0) - (Date.parse(a.modifiedAt) || 0),
  largest: (a, b) => b.size - a.size,
};

// WebDAV lists a folder only whole. Later pages come from the listing that gave the first, and so agree with it.
const listingsOf = perProcess(
  () => new LRUCache({ maxSize: 200_000, sizeCalculation: (entries) => entries.length + 1, ttl: MINUTE }),
);

async function sortedEntries(services, actor, { connector, path }, { sort, cursor }) {
  const cacheKey = JSON.stringify([actor.session.id, connector.id, connector.baseUrl, path, sort]);
  const kept = cursor && listingsOf(services).get(cacheKey);
  if (kept) return kept;
  const entries = (await listEntries(services, actor, { connector, path }))
    .filter(({ name }) => !CLUTTER.test(name))
    .map((entry) => ({ ...entry, connector, path: path + entry.name + (entry.isFolder ? '/' : '') }))
    .sort((a, b) => b.isFolder - a.isFolder || ORDERS[sort](a, b) || byName(a.name, b.name));
  listingsOf(services).set(cacheKey, entries);
  return entries;
}

const rootOf = (connector) => ({ connector, path: '', name: connector.name ?? connector.id, isFolder: true, size: 0 });

/** The top is the company's only storage or, where it has several, no folder but a list of them. */
async function findFolder(services, actor, folderId) {
  if (!folderId) {
    return enabledConnectors(actor.policy, 'storage').length > 1 ? null : rootOf(connectorOf(actor, 'storage'));
  }
  const place = await findPlace(services, actor, partsOf(folderId)[1]);
  return found(/(^|\/)$/.test(place.path) && place);
}

export async function listFolder(services, actor, query) {
  const folder = await findFolder(services, actor, query.folder);
  const entries = folder
    ? await sortedEntries(services, actor, folder, query)
    : enabledConnectors(actor.policy, 'storage').map(rootOf);
  const page = pageOfFiles(entries, query, (entry) => entry.name);

  const listed = page.items.map((entry) => ({ ...entry, ...placeOf(actor.tenant, entry.connector, entry.path) }));
  const locks = await insertStoragePaths(services.db, actor.tenant.id, listed);

  function toItem(entry) {
    const encrypted = locks.some(({ key, version }) => key === entry.key && version === entry.version);
    const item = toFileItem({ ...entry, name: entry.name.normalize(), connectorId: entry.connector.id, encrypted });
    return entry.isFolder ? { ...item, mime: 'inode/directory', isArchive: false, isFolder: true } : item;
  }
  return { ...page, items: listed.map(toItem) };
}
