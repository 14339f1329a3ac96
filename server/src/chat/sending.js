import { bodyFor, isValidBody } from '@inro/rules/chat.js';
import { destroyCopy } from '../files/index.js';
import { found, Problem } from '../platform/problem.js';
import { keepAttachment } from './attachments.js';
import { groupCommitOf } from './groupCommit.js';
import { selectRepeated } from './messagesSql.js';
import { searchTextOf } from './searchIndex.js';
import { createdEvent, positionIn } from './shapes.js';

const ROOM_ID = /^\w{1,24}$/;

/** Checks a `send` event and turns it into a row to store, with a sealed copy of its attachment. */
export async function draftMessage(services, actor, { roomId, clientId, fileRef, ...event }) {
  const kind = event.kind ?? (fileRef ? 'file' : 'text');
  if ((kind === 'text') === Boolean(fileRef)) {
    throw new Problem('invalid_request', { message: 'fileRef: Goes with the kinds file and inlineImage' });
  }
  if (!isValidBody(bodyFor(event.body, fileRef && { name: fileRef }))) throw new Problem('invalid_body');
  // Anything else could overflow the notification that its batch shares.
  found(ROOM_ID.test(roomId));
  const replyTo = event.replyTo ? positionIn(roomId, event.replyTo) : undefined;
  const file = fileRef ? await keepAttachment(services, actor, { roomId, kind, fileRef }) : undefined;
  const body = bodyFor(event.body, file);
  const { id: senderId, displayName: senderName } = actor.user;
  return { roomId, senderId, senderName, clientId, kind, body, searchText: searchTextOf(body, file), file, replyTo };
}

/** Stores a draft and delivers it. For a retry of a stored message, it gives the event that acknowledges it again. */
export async function storeMessage(services, draft) {
  if (await groupCommitOf(services).store(draft)) return null;
  if (draft.file) await destroyCopy(services.db, draft.file.id);
  return { ...createdEvent(found(await selectRepeated(services.db, draft))), repeated: true };
}
