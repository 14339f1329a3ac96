import { perProcess } from '../platform/process.js';
import { appendMessages } from './appendSql.js';
import { audienceOf } from './audience.js';
import { feedsOf, MESSAGES_CHANGED } from './feeds.js';

// The ids of this many rooms still fit in one notification.
const BATCH_SIZE = 256;
const BACKLOG = 8 * BATCH_SIZE;

/**
 * Stores messages in batches: whatever arrives during one commit shares the next. No timer holds a message back, so
 * batches grow only with the load. A draft must be storable before it comes here, or it would fail its neighbours.
 */
export const groupCommitOf = perProcess((services) => {
  const { db, bus, clock } = services;
  const { announceStored, announceChanged } = feedsOf(services);
  const knownRooms = audienceOf(services).feeds;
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

  function fail(batch, error) {
    // The commit may have gone through, with only its answer lost.
    announceChanged(batch.map(({ draft }) => draft.roomId));
    for (const { reject } of batch) reject(error);
  }

  /** Gives the function that makes the outcome known. */
  async function commit(batch) {
    const createdAt = new Date(clock.now());
    try {
      const stored = await appendMessages(db, withoutRepeats(batch), { knownRooms, sentAt: createdAt, notice });
      return () => announce(batch, stored, createdAt);
    } catch (error) {
      return () => fail(batch, error);
    }
  }

  async function commitNext() {
    isCommitting = queue.length > 0;
    if (!isCommitting) return;
    const settle = await commit(queue.splice(0, BATCH_SIZE));
    // In this order, so that the database works on the next batch while this one is delivered.
    setImmediate(commitNext);
    setImmediate(settle);
  }

  return {
    isBacklogged: () => queue.length > BACKLOG,
    /** Resolves after the commit: to true if the draft was stored, and so is on its way to the room. */
    store: (draft) =>
      new Promise((resolve, reject) => {
        queue.push({ draft, resolve, reject });
        if (!isCommitting) setImmediate(commitNext);
        isCommitting = true;
      }),
  };
});
