import { packCallers } from '@inro/rules/calls.js';
import { LRUCache } from 'lru-cache';
import { directoryVersion, listPhoneHolders } from '../directory/index.js';
import { perProcess } from '../platform/process.js';

const MOST_BYTES_HELD = 64 * 2 ** 20;

// Every phone of a company asks for the same list, so it is built once for each version.
const listsOf = perProcess(
  ({ db }) =>
    new LRUCache({
      maxSize: MOST_BYTES_HELD,
      sizeCalculation: (json) => json.length,
      ignoreFetchAbort: true,
      async fetchMethod(_key, _stale, { context: { tenantId, version } }) {
        return Buffer.from(JSON.stringify({ version, ...packCallers(await listPhoneHolders(db, tenantId)) }));
      },
    }),
);

/** The directory's numbers as JSON bytes, or null if the phone holds this version already. */
export async function callerList(services, tenantId, heldVersion) {
  const version = await directoryVersion(services.db, tenantId);
  if (version === heldVersion) return null;
  return listsOf(services).fetch(`${tenantId} ${version}`, { context: { tenantId, version } });
}
