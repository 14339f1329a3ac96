const PAUSE_MS = 400;

/** Gives `markRead(roomId, position?)`. Scrolling calls it for every message, so only the latest goes out per pause. */
export function createReceipts({ connection, timers }) {
  const due = new Map();
  let isPausing = false;

  function flush() {
    isPausing = due.size > 0;
    due.forEach((position, roomId) => connection.send({ type: 'read', roomId, position }));
    due.clear();
    if (isPausing) timers.setTimeout(flush, PAUSE_MS);
  }

  return function markRead(roomId, position) {
    due.set(roomId, position);
    if (!isPausing) flush();
  };
}
