import { pipeline } from 'node:stream/promises';
import { cursor, id, instant, line } from '@inro/rules/fields.js';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';
import { selectEvents } from './sql.js';

const EXPORT_BATCH = 2000;
const CSV = {
  columns: ['occurredAt', 'action', 'userId', 'userEmail', 'userName', 'details'],
  escape_formulas: true,
  cast: { date: (date) => date.toISOString() },
};

export const auditFilterSchema = z.object({ action: line(), userId: id, from: instant, to: instant, cursor }).partial();

export async function listAudit({ db }, { tenant }, filter) {
  const beforeId = decodeCursor(filter.cursor, z.string().regex(/^\d{1,18}$/));
  return toPage(await selectEvents(db, tenant.id, { ...filter, beforeId }, PAGE_FETCH), (event) => event.id);
}

// A batch at a time, because each write to a compressed answer is a trip to another thread.
async function* csvChunks(db, tenantId, filter) {
  // Excel needs the byte-order mark to read it as UTF-8.
  yield stringify([], { ...CSV, bom: true, header: true });
  let batch = [];
  do {
    batch = await selectEvents(db, tenantId, { ...filter, beforeId: batch.at(-1)?.id }, EXPORT_BATCH);
    yield stringify(batch, CSV);
  } while (batch.length === EXPORT_BATCH);
}

/** Streams the log to `destination` as CSV. */
export const exportAudit = ({ db }, { tenant }, filter, destination) =>
  pipeline(csvChunks(db, tenant.id, filter), destination);
