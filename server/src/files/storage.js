import { createHash } from 'node:crypto';
import { enabledConnectors } from '@inro/rules/connectors.js';
import { found } from '../platform/problem.js';
import { fileIdOf } from './items.js';
import { markEncrypted, selectStoragePath } from './sql.js';
import { describeEntry, fetchEntry } from './webDav.js';

const STORAGE = 'storage';
const KEY_LENGTH = 16;

/** A file or folder of a storage connector. Its id is the same for everyone in the company, and reveals no name. */
export function placeOf(tenant, connector, path) {
  const digest = createHash('sha256').update(`${tenant.id}/${connector.id}/${path}`).digest('base64url');
  const key = digest.slice(0, KEY_LENGTH);
  return { id: fileIdOf(STORAGE, key), key, connector, path };
}

export async function findPlace({ db }, { tenant, policy }, key) {
  const { connectorId, ...place } = found(await selectStoragePath(db, tenant.id, key));
  return { ...place, connector: found(enabledConnectors(policy, STORAGE).find(({ id }) => id === connectorId)) };
}

export const storageFiles = {
  name: STORAGE,
  async open(services, actor, key) {
    const place = await findPlace(services, actor, key);
    const entry = await describeEntry(services, actor, place);
    if (!entry || entry.isFolder) return null;
    return {
      ...entry,
      name: place.path.split('/').at(-1).normalize(),
      connectorId: place.connector.id,
      encrypted: place.encryptedVersion === entry.version,
      read: () => fetchEntry(services, actor, place),
      noteEncrypted: () => markEncrypted(services.db, key, entry.version),
    };
  },
};
