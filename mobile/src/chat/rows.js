import { MINUTE } from '@inro/rules/limits.js';
import { isSameDay } from 'date-fns/isSameDay';

const SAME_BREATH_MS = 5 * MINUTE;

// One's own message keeps its key when it is acknowledged, so the list does not draw it anew.
const keyOf = ({ id, senderId, clientId }) => (clientId ? `${senderId} ${clientId}` : id);

/** `sending`, `failed`, `sent` or `read`. Whoever writes has read all that came before. */
function statusOf(message, readUpTo) {
  if (!message.id) return message.failure ? 'failed' : 'sending';
  return message.position <= readUpTo ? 'read' : 'sent';
}

export const reachesLatest = (room, messages) => (messages.at(-1)?.position ?? 0) >= room.lastPosition;

/** What a conversation draws: each message, stored or on its way, with the dividers and marks that go with it. */
export function toRows({ room, messages, outbox, asFound, userId }) {
  const storedKeys = new Set(messages.map(keyOf));
  const unsent = outbox.filter((entry) => entry.roomId === room.id && !storedKeys.has(keyOf(entry)));
  const lastOfOthers = messages.filter(({ senderId }) => senderId !== userId).at(-1);
  const readUpTo = Math.max(room.seenPosition, lastOfOthers?.position ?? 0);

  return [...messages, ...unsent].map((message, index, all) => {
    const previous = all[index - 1];
    const isOwn = message.senderId === userId;
    const startsDay = previous ? !isSameDay(previous.createdAt, message.createdAt) : (message.position ?? 1) === 1;
    const unreadFromHere = asFound && message.position === asFound.readPosition + 1 ? asFound.unread : 0;
    const continues =
      !startsDay &&
      !unreadFromHere &&
      previous?.senderId === message.senderId &&
      new Date(message.createdAt) - new Date(previous.createdAt) < SAME_BREATH_MS;
    return {
      key: keyOf(message),
      message,
      startsDay,
      unreadFromHere,
      namesSender: room.kind === 'group' && !isOwn && !continues,
      status: isOwn ? statusOf(message, readUpTo) : null,
    };
  });
}
