import { limits, MINUTE, SECOND } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import { guardedFetch } from '../connectors/index.js';
import { cleanImage } from '../files/index.js';
import { found, Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { readAtMost } from '../platform/streams.js';
import { readContent } from './content.js';

const FETCH_MS = 15 * SECOND;
const LONGEST_SIDE = 1400;

/** Anyone can write an address into a mail, so the company's own networks are out of its reach. */
export const publicFetch = (services, tenant) => guardedFetch(services, { ...tenant, privateNetworks: [] });

// A mail's images are asked for together, and should not each read the mail again.
const addressListsOf = perProcess(
  (services) =>
    new LRUCache({
      max: 100,
      ttl: MINUTE,
      ttlAutopurge: true,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: { actor, id } }) =>
        (await readContent(services, actor, id)).remoteImages,
    }),
);

async function download(services, tenant, address) {
  const init = { signal: AbortSignal.timeout(FETCH_MS), headers: { accept: 'image/*' } };
  const response = await services.publicFetch(services, tenant)(address.replace(/^http:/i, 'https:'), init);
  const bytes = await readAtMost(response.body ?? [], limits.mailRemoteImageBytes);
  if (!bytes) throw new Problem('file_too_large');
  found(response.ok);
  return bytes;
}

/** The remote image at `position` in a mail, fetched by the server and encoded anew, as `{bytes, mime}`. */
export async function fetchRemoteImage(services, actor, id, position) {
  const addresses = await addressListsOf(services).fetch(`${actor.user.id} ${id}`, { context: { actor, id } });
  const bytes = await download(services, actor.tenant, found(addresses[position])).catch((cause) => {
    throw cause instanceof Problem ? cause : new Problem('connector_unavailable', { cause });
  });
  return cleanImage(services, bytes, { maxSide: LONGEST_SIDE });
}
