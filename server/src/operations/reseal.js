import { contributions } from '../platform/process.js';
import { lockStaleRow, replaceSealed, selectStalePlaces } from './resealSql.js';

const resealRow = ({ db, sealer }, column, place) =>
  db.transaction(async (tx) => {
    const row = await lockStaleRow(tx, column, sealer.currentKeyId, place);
    if (!row) return 0;
    await replaceSealed(tx, column, row.place, sealer.seal(column.purpose, sealer.open(column.purpose, row.sealed)));
    return 1;
  });

/** Moves everything to the current key, a row at a time, so servers keep running and it can be stopped and resumed. */
export async function resealAll(services) {
  let resealed = 0;
  for (const column of contributions(services, 'sealedColumns')) {
    // A row that is updated meanwhile moves to another place, which the next pass finds.
    for (;;) {
      const stale = await selectStalePlaces(services.db, column, services.sealer.currentKeyId);
      if (stale.length === 0) break;
      for (const { place } of stale) resealed += await resealRow(services, column, place);
    }
  }
  return resealed;
}
