import { z } from 'zod';
import { id, isStorable, line, text } from './fields.js';
import { limits } from './limits.js';

export const MESSAGE_KINDS = ['text', 'inlineImage', 'file'];
export const REACTIONS = ['like', 'love', 'done', 'looking', 'smile', 'thanks'];
export const ROOM_FILTERS = ['all', 'unread', 'group', 'direct'];
/** About one line on a phone, in Latin letters. A Japanese character is as wide as two. */
export const EXCERPT_WIDTH = 48;
/** In UTF-16 units. A draft may run over the message limit, so that a long paste can be cut down later. */
export const DRAFT_LENGTH = 5 * limits.messageCharacters;

export const countCharacters = (body) => [...body].length;

// A string never has more code points than UTF-16 units, so most need no counting.
const fits = (body) => body.length <= limits.messageCharacters || countCharacters(body) <= limits.messageCharacters;

export const isValidBody = (body) => typeof body === 'string' && /\S/.test(body) && fits(body) && isStorable(body);

/** A file sent without a caption carries its name. */
export const bodyFor = (caption, file) => (file && !/\S/.test(caption ?? '') ? file.name : caption);

/** The error code that keeps a person from deleting a message, or null. */
export function deleteRefusal(message, userId) {
  if (message.deleted) return 'not_found';
  return message.senderId === userId ? null : 'not_your_message';
}

/** The error code that keeps a person from editing a message, or null. */
export const editRefusal = (message, userId) =>
  deleteRefusal(message, userId) ?? (message.kind === 'inlineImage' ? 'not_editable' : null);

function cutToLine(body) {
  let width = 0;
  const characters = [...body.slice(0, 2 * EXCERPT_WIDTH)];
  const kept = characters.filter((character) => (width += character < '\u2e80' ? 1 : 2) <= EXCERPT_WIDTH);
  return kept.length < characters.length ? `${kept.slice(0, -1).join('')}…` : body;
}

/** A message as a quote or a room's preview shows it. */
export const excerptOf = ({ position, senderId, senderName, kind, body, deleted, seq }) => ({
  position,
  senderId,
  senderName,
  kind,
  body: cutToLine(body),
  deleted,
  seq,
});

export const WORD_BREAK = '\x7f';

/**
 * Folding for search drops spaces, which suits Japanese but would let "sat" match "is at". This keeps the other spaces
 * as a character that nobody types, one for one.
 */
export const markWordBreaks = (body) => body.replace(/\s(?![\u2e80-\uffff])/g, WORD_BREAK);

export const roomTitleSchema = z.object({ title: line(100) });

const memberIds = z.array(id).max(limits.roomMembers, `A room has at most ${limits.roomMembers} members`);

export const newMembersSchema = z.object({ memberIds });

export const newRoomSchema = z.object({
  title: z.literal('').or(roomTitleSchema.shape.title).nullish(),
  memberIds: memberIds.default([]),
});

export const roomSettingsSchema = z
  .object({ muted: z.boolean(), pinned: z.boolean(), draft: text(DRAFT_LENGTH) })
  .partial();
