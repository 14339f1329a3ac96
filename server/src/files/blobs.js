import { newId } from '../platform/ids.js';
import { found } from '../platform/problem.js';
import { insertBlob, insertChunk, selectChunk } from './sql.js';

export const sealedChunks = { table: 'blob_chunks', column: 'sealed_bytes', purpose: 'file' };

// Sealing and sending a piece this small holds the event loop for a millisecond or two.
const CHUNK_BYTES = 512 * 1024;

/** Seals bytes into the database and gives their id. A chunk that is not full marks the end. */
export const writeBlob = ({ db, sealer }, bytes, expiresAt) =>
  db.transaction(async (tx) => {
    const id = newId();
    await insertBlob(tx, id, expiresAt);
    for (let position = 0; position * CHUNK_BYTES <= bytes.length; position += 1) {
      const chunk = bytes.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES);
      await insertChunk(tx, id, position, sealer.seal(sealedChunks.purpose, chunk));
    }
    return id;
  });

export async function readBlob({ db, sealer }, id) {
  const chunks = [];
  do {
    const { sealedBytes } = found(await selectChunk(db, id, chunks.length));
    chunks.push(sealer.open(sealedChunks.purpose, sealedBytes));
  } while (chunks.at(-1).length === CHUNK_BYTES);
  return Buffer.concat(chunks);
}
