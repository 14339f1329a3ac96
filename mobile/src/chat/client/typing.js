import { SECOND } from '@inro/rules/limits.js';
import { pickKeys, withEntry } from './state.js';

export const TYPING_SHOWN_MS = 5 * SECOND;
const ANNOUNCE_EVERY_MS = 3 * SECOND;

/** Keeps `state.typing`: for each room, the names of those who are typing, by user id. */
export function createTyping({ store, connection, timers, now }) {
  const expiries = new Map();
  let announced = null;

  const update = (roomId, change) =>
    store.setState((state) => withEntry(state, 'typing', roomId, change(state.typing[roomId] ?? {})));

  function end(roomId, userId) {
    timers.clearTimeout(expiries.get(roomId + userId));
    if (expiries.delete(roomId + userId)) update(roomId, (names) => pickKeys(names, (id) => id !== userId));
  }

  function begin({ roomId, userId, name }) {
    const expiry = timers.setTimeout(() => end(roomId, userId), TYPING_SHOWN_MS);
    timers.clearTimeout(expiries.get(roomId + userId));
    expiries.set(roomId + userId, expiry);
    update(roomId, (names) => ({ ...names, [userId]: name }));
  }

  function announce(roomId) {
    if (announced?.roomId === roomId && Math.abs(now() - announced.at) < ANNOUNCE_EVERY_MS) return;
    announced = { roomId, at: now() };
    connection.send({ type: 'typing', roomId });
  }

  return { begin, end, announce };
}
