import { excerptOf } from '@inro/rules/chat.js';
import { found } from '../platform/problem.js';

/** An id names the room and the place in it, which spares the table an index. */
export const messageIdOf = (roomId, position) => `${roomId}-${position}`;

export function parseMessageId(messageId) {
  const [, roomId, position] = found(/^(\w+)-([1-9]\d{0,8})$/.exec(messageId));
  return { roomId, position: Number(position) };
}

/** The position of a message that must belong to this room. */
export function positionIn(roomId, messageId) {
  const parsed = parseMessageId(messageId);
  found(parsed.roomId === roomId);
  return parsed.position;
}

const toInstant = (time) => time && new Date(time).toISOString();

/** A ChatMessage from its row. What most messages lack is left out, to keep frames small. */
export const toMessage = (row) => ({
  id: messageIdOf(row.roomId, row.position),
  roomId: row.roomId,
  position: row.position,
  seq: row.seq,
  senderId: row.senderId,
  senderName: row.senderName,
  kind: row.kind,
  body: row.body,
  fileRef: row.file?.id ?? null,
  createdAt: toInstant(row.createdAt),
  editedAt: toInstant(row.editedAt ?? null),
  deleted: row.deleted ?? false,
  clientId: row.clientId ?? undefined,
  file: row.file ?? undefined,
  replyTo: row.replyTo ? messageIdOf(row.roomId, row.replyTo) : undefined,
  quote: row.quote ? excerptOf(row.quote) : undefined,
  reactions: row.reactions ?? undefined,
});

export const createdEvent = (row) => ({ type: 'message', seq: row.createdSeq, message: toMessage(row) });

function changedEvent(row) {
  const message = toMessage(row);
  return row.deleted
    ? { type: 'deleted', seq: row.seq, roomId: row.roomId, messageId: message.id, position: row.position }
    : { type: 'edited', seq: row.seq, message };
}

/** The events that bring someone who has everything up to `since` to these rows' state, in order. */
export const eventsSince = (since, rows) =>
  [
    ...rows.filter((row) => row.createdSeq > since).map(createdEvent),
    ...rows.filter((row) => row.seq > Math.max(since, row.createdSeq)).map(changedEvent),
  ].sort((a, b) => a.seq - b.seq);
