import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { limits } from '@inro/rules/limits.js';
import { Problem } from '../platform/problem.js';
import { itemIdOf } from './ids.js';
import { textOf } from './multistatus.js';

const MULTIGET_SIZE = 500;
// Reading gives other requests a turn this often.
const TURN_MS = 10;
// After an item that was costly and useless, they get this many times as long.
const REST_FACTOR = 4;

// An answer of 5xx has no cause; a server that could not be reached at all has one.
const failedOnQuery = (error) =>
  error.code === 'connector_refused' || (error.code === 'connector_unavailable' && !error.cause);

/**
 * A collection's entries by address: `{id, etag, value}`, with no value where the item cannot be read. An item that
 * the server named but did not send has no etag either, so that the next reading asks for it again.
 */
export async function readEntries({ client, protocol }, collection, { filter, read }, known) {
  const entries = new Map();
  let turnStartedAt = performance.now();

  async function valueOf(text) {
    const startedAt = performance.now();
    try {
      return text.length > limits.davItemBytes ? undefined : read(text, collection);
    } catch (error) {
      if (error instanceof Problem) throw error;
      await sleep(REST_FACTOR * (performance.now() - startedAt));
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
      else if (text) entries.set(url, { id: itemIdOf(collection, url), etag, value: await valueOf(text) });
      else {
        entries.set(url, {});
        wanted.push(url);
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
