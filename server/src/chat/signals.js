import { found } from '../platform/problem.js';
import { audienceOf, deliverTo } from './audience.js';
import { updateReadPosition } from './membersSql.js';
import { unreadCounterOf } from './unread.js';

// Events that need no order and no catch-up.
const TO_ROOM = 'chat.toRoom';
const TO_SESSION = 'chat.toSession';
const MEMBER_CHANGED = 'chat.member';

/** Sends a small event to one phone, on whichever process holds its socket, even with chat switched off. */
export const pushToSession = ({ bus, db }, { userId, sessionId }, event) =>
  bus.publish(db, TO_SESSION, { userId, sessionId, event });

export function announceTyping(services, { user }, { roomId }) {
  const { people, feeds } = audienceOf(services);
  found(feeds.get(roomId)?.people.has(people.get(user.id)));
  const event = { type: 'typing', roomId, userId: user.id, name: user.displayName };
  return services.bus.publish(services.db, TO_ROOM, { from: user.id, event });
}

/** Tells a person's own phones that their settings for a room changed. */
export const announceSettings = ({ bus, db }, userId, roomId) =>
  bus.publish(db, MEMBER_CHANGED, { userId, roomId, events: [{ type: 'room', roomId }] });

export async function markRead({ bus, db }, { user }, { roomId, position: upTo }) {
  const { position, isOwn } = found(await updateReadPosition(db, roomId, user.id, upTo));
  await bus.publish(db, MEMBER_CHANGED, { userId: user.id, roomId, events: [] });
  if (isOwn === false) await bus.publish(db, TO_ROOM, { from: user.id, event: { type: 'seen', roomId, position } });
}

export function relaySignals(services) {
  const { bus } = services;
  const { people, feeds } = audienceOf(services);

  bus.subscribe(TO_ROOM, ({ from, event }) => {
    const feed = feeds.get(event.roomId);
    // Only a message's first reader is news, or a room of thousands would hear of thousands.
    if (!feed || event.position <= feed.seenPosition) return;
    if (event.type === 'seen') feed.seenPosition = event.position;
    const others = [...feed.people].filter(({ id }) => id !== from);
    deliverTo(others, [event]);
  });

  bus.subscribe(MEMBER_CHANGED, ({ userId, roomId, events }) => {
    const person = people.get(userId);
    if (!person) return;
    deliverTo([person], events);
    unreadCounterOf(services)(roomId, [person]);
  });

  bus.subscribe(TO_SESSION, ({ userId, sessionId, event }) => {
    for (const connection of people.get(userId)?.connections ?? []) {
      if (connection.actor.session.id === sessionId && connection.isAdmitted) connection.tell(event);
    }
  });
}
