import { perProcess } from '../platform/process.js';
import { audienceOf, deliverTo, UNKNOWN_REVISION } from './audience.js';
import { selectNews } from './messagesSql.js';
import { selectOwnRooms } from './roomsSql.js';
import { createdEvent, eventsSince } from './shapes.js';
import { unreadCounterOf } from './unread.js';

/** Its payload is a list of room ids. */
export const MESSAGES_CHANGED = 'chat.messages';
/** Its payload is the `{id, seq}` of a room whose title or members changed. */
export const ROOM_CHANGED = 'chat.room';

/**
 * Delivers each room's changes once and in order. What this process has just stored goes straight out if it is next in
 * line. In every other case the feed is marked stale and reads on from the database, so it does not matter in which
 * order commits and notifications are heard.
 */
export const feedsOf = perProcess((services) => {
  const { db, bus, log } = services;
  const audience = audienceOf(services);
  const { feeds } = audience;
  const recount = unreadCounterOf(services);
  const waiting = new Set();
  let isReading = false;

  function advance(feed, events) {
    if (events.length === 0) return;
    feed.seq = events.at(-1).seq;
    deliverTo(feed.people, events);
    if (events.some(({ type }) => type !== 'edited')) recount(feed.id, feed.people);
  }

  function applyNews({ id, revision, memberIds, changes }) {
    const feed = feeds.get(id);
    if (memberIds) {
      const before = [...feed.people];
      audience.setMembers(feed, memberIds);
      feed.revision = revision;
      deliverTo(new Set([...before, ...feed.people]), [{ type: 'room', roomId: id }]);
    }
    advance(feed, eventsSince(feed.seq, changes));
  }

  async function readOn() {
    while (waiting.size > 0) {
      const batch = [...waiting];
      waiting.clear();
      try {
        (await selectNews(db, batch)).forEach(applyNews);
      } catch (error) {
        // Their phones reconnect and catch up by themselves.
        log.warn({ error }, 'chat delivery failed');
        for (const person of batch.flatMap((feed) => [...feed.people])) person.connections.forEach((one) => one.drop());
      }
      for (const feed of batch) {
        feed.isStale = waiting.has(feed);
        audience.closeIfIdle(feed);
      }
    }
    isReading = false;
  }

  function markStale(feed) {
    feed.isStale = true;
    waiting.add(feed);
    if (!isReading) queueMicrotask(readOn);
    isReading = true;
  }

  /** `rows` are consecutive new messages of one room, stored while it had `revision`. */
  function announceStored(rows, revision) {
    const feed = feeds.get(rows[0].roomId);
    if (!feed) return;
    const isNext = feed.revision === revision && feed.seq + 1 === rows[0].seq;
    // A reply needs its quote, which only the database has.
    if (isNext && !rows.some((row) => row.replyTo)) advance(feed, rows.map(createdEvent));
    else markStale(feed);
  }

  /** Follows all of a person's rooms for as long as `socket` is open. */
  async function subscribe(userId, socket) {
    const person = audience.enter(userId, socket);
    const rooms = await selectOwnRooms(db, userId);
    for (const room of person.sockets > 0 ? rooms : []) {
      const feed = audience.openFeed(room);
      audience.follow(person, feed);
      if (feed.revision === room.revision) continue;
      feed.revision = UNKNOWN_REVISION;
      markStale(feed);
    }
    return person;
  }

  const announceChanged = (roomIds) => roomIds.forEach((id) => feeds.has(id) && markStale(feeds.get(id)));

  bus.subscribe(MESSAGES_CHANGED, announceChanged);
  bus.subscribe(ROOM_CHANGED, (room) => markStale(audience.openFeed({ ...room, revision: UNKNOWN_REVISION })));

  return { announceStored, announceChanged, subscribe };
});
