import { z } from 'zod';
import { id, isStorable, line, text } from './fields.js';
import { limits } from './limits.js';

export const MESSAGE_KINDS = ['text', 'inlineImage', 'file'];
export const REACTIONS = ['like', 'love', 'done', 'looking', 'smile', 'thanks'];
export const ROOM_FILTERS = ['all', 'unread', 'group', 'direct'];
export const EXCERPT_CHARACTERS = 56;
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

/** A message as a quote or a room's preview shows it. */
export const excerptOf = ({ position, senderId, senderName, kind, body, deleted, seq }) => ({
  position,
  senderId,
  senderName,
  kind,
  body: [...body].slice(0, EXCERPT_CHARACTERS).join(''),
  deleted,
  seq,
});

/**
 * Folding for search drops spaces, which suits Japanese but would let "sat" match "is at". This keeps the other spaces
 * as a character that nobody types, one for one.
 */
export const markWordBreaks = (body) => body.replace(/\s(?![\u2e80-\uffff])/g, '\x7f');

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
