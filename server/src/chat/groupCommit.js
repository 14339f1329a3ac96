import { perProcess } from '../platform/process.js';
import { feedsOf, MESSAGES_CHANGED } from './feeds.js';
import { appendMessages } from './messagesSql.js';

// The ids of this many rooms still fit in one notification.
const BATCH_SIZE = 256;
const BACKLOG = 8 * BATCH_SIZE;

const isBadData = (error) => error.code?.startsWith('22');

/**
 * Stores messages in batches: whatever arrives during one commit shares the next. No timer holds a message back, so
 * batches grow only with the load.
 */
export const groupCommitOf = perProcess((services) => {
  const { db, bus, clock } = services;
  const { announceStored } = feedsOf(services);
  const notice = { ...bus.envelope, topic: MESSAGES_CHANGED };
  const queue = [];
  let isCommitting = false;

  /** The database sees only earlier batches, so a retry inside this one is left out here. */
  function withoutRepeats(batch) {
    const keys = new Set();
    return batch.flatMap(({ draft }, place) => {
      const key = draft.clientId ? draft.roomId + draft.senderId + draft.clientId : place;
      if (keys.has(key)) return [];
      keys.add(key);
      draft.place = place;
      return draft;
    });
  }

  function announce(batch, stored, createdAt) {
    const rooms = new Map();
    for (const { place, position, seq, revision } of stored) {
      const row = Object.assign(batch[place].draft, { position, seq, createdSeq: seq, createdAt });
      if (!rooms.has(row.roomId)) rooms.set(row.roomId, { rows: [], revision });
      rooms.get(row.roomId).rows.push(row);
    }
    for (const { rows, revision } of rooms.values()) announceStored(rows, revision);
    for (const { draft, resolve } of batch) resolve(draft.position !== undefined);
  }

  async function commit(batch) {
    const createdAt = new Date(clock.now());
    try {
      const stored = await appendMessages(db, withoutRepeats(batch), createdAt, notice);
      // Deferred, so that the database is already at work on the next batch while this one is delivered.
      setImmediate(announce, batch, stored, createdAt);
    } catch (error) {
      if (isBadData(error) && batch.length > 1) for (const entry of batch) await commit([entry]);
      else batch.forEach(({ reject }) => reject(error));
    }
  }

  async function drain() {
    while (queue.length > 0) await commit(queue.splice(0, BATCH_SIZE));
    isCommitting = false;
  }

  return {
    isBacklogged: () => queue.length > BACKLOG,
    /** Resolves after the commit: to true if the draft was stored, and so is on its way to the room. */
    store: (draft) =>
      new Promise((resolve, reject) => {
        queue.push({ draft, resolve, reject });
        if (!isCommitting) setImmediate(drain);
        isCommitting = true;
      }),
  };
});
