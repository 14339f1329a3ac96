import { setTimeout as sleep } from 'node:timers/promises';
import { perProcess } from '../platform/process.js';
import { deliverTo } from './audience.js';
import { selectUnreadInRoom } from './membersSql.js';

const PAUSE_MS = 500;

/**
 * Gives `recount(roomId, people)`, which sends them their `unread` counts: at once in a quiet room, and twice a second
 * in a busy one, where an event for every message would double the frames.
 */
export const unreadCounterOf = perProcess(({ db, log }) => {
  const dueByRoom = new Map();

  async function countWhileDue(roomId, due) {
    while (due.size > 0) {
      const people = new Map(due);
      due.clear();
      try {
        for (const { userId, count, muted } of await selectUnreadInRoom(db, roomId, [...people.keys()])) {
          deliverTo([people.get(userId)], [{ type: 'unread', roomId, count, muted: muted || undefined }]);
        }
      } catch (error) {
        log.warn({ error }, 'unread count failed');
      }
      await sleep(PAUSE_MS, null, { ref: false });
      for (const person of due.values()) if (person.sockets === 0) due.delete(person.id);
    }
    dueByRoom.delete(roomId);
  }

  return function recount(roomId, people) {
    const due = dueByRoom.get(roomId) ?? new Map();
    for (const person of people) due.set(person.id, person);
    if (dueByRoom.has(roomId)) return;
    dueByRoom.set(roomId, due);
    countWhileDue(roomId, due);
  };
});
