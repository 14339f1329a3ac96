import { limits, MINUTE } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { newId } from '../platform/ids.js';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';
import { perProcess } from '../platform/process.js';
import { acrossLinks } from './links.js';

const KEPT_MS = MINUTE;

const listsOf = perProcess(() => new LRUCache({ maxSize: limits.rangeOccurrences, ttl: KEPT_MS, ttlAutopurge: true }));

const positionSchema = z.tuple([z.string(), z.union([z.number(), z.string()]), z.string()]);

const compare = (a, b) => (a > b) - (a < b);
export const inOrder = (a, b) => compare(a.sortKey, b.sortKey) || compare(a.id, b.id);

/**
 * One page of the list that `read()` gives as `{rows, ...totals}`, each row with an `id` and a `sortKey`.
 * A first page always reads. The pages that follow it within a minute come from that reading; later, or in another
 * process, the list is read again and goes on after the cursor's row.
 */
export async function readPage(services, actor, protocol, { key, cursor, read }) {
  const [listId = newId(), sortKey, id] = decodeCursor(cursor, positionSchema) ?? [];
  const listKey = async () =>
    JSON.stringify([await acrossLinks(services, actor, protocol, (link) => link.key), key, listId]);

  let list = cursor && listsOf(services).get(await listKey());
  if (!list) {
    list = await read();
    list.rows.sort(inOrder);
    if (list.rows.length >= PAGE_FETCH) listsOf(services).set(await listKey(), list, { size: list.rows.length });
  }
  const { rows, ...totals } = list;
  const first = cursor ? rows.findLastIndex((row) => inOrder(row, { sortKey, id }) <= 0) + 1 : 0;
  return { ...toPage(rows.slice(first, first + PAGE_FETCH), (row) => [listId, row.sortKey, row.id]), ...totals };
}
