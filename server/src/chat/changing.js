import { deleteRefusal, editRefusal, isValidBody } from '@inro/rules/chat.js';
import { destroyCopy } from '../files/index.js';
import { found, Problem } from '../platform/problem.js';
import { MESSAGES_CHANGED } from './feeds.js';
import { selectMessage, updateMessage } from './messagesSql.js';
import { lockOwnRoom } from './roomsSql.js';
import { searchTextOf } from './searchIndex.js';
import { forgetBlockAround } from './searchSql.js';
import { parseMessageId } from './shapes.js';

function refuseIf(code) {
  if (code) throw new Problem(code);
}

/** Applies the fields that `change(row, tx)` gives. The room's lock decides races: the loser sees the winner's row. */
function changeMessage({ db, bus }, { user }, messageId, change) {
  const { roomId, position } = parseMessageId(messageId);
  return db.transaction(async (tx) => {
    found(await lockOwnRoom(tx, user.id, roomId));
    const before = found(await selectMessage(tx, roomId, position));
    const after = { ...before, ...(await change(before, tx)) };
    await updateMessage(tx, after, searchTextOf(after.body, after.file));
    if (after.body !== before.body) await forgetBlockAround(tx, roomId, position);
    await bus.publish(tx, MESSAGES_CHANGED, [roomId]);
  });
}

export const editMessage = (services, actor, { messageId, body }) =>
  changeMessage(services, actor, messageId, (message) => {
    refuseIf(editRefusal(message, actor.user.id));
    refuseIf(!isValidBody(body) && 'invalid_body');
    return { body, editedAt: new Date(services.clock.now()) };
  });

export const deleteMessage = (services, actor, { messageId }) =>
  changeMessage(services, actor, messageId, async (message, tx) => {
    refuseIf(deleteRefusal(message, actor.user.id));
    if (message.file) await destroyCopy(tx, message.file.id);
    return { deleted: true, body: '', file: null, replyTo: null, reactions: null, editedAt: null };
  });

export const reactToMessage = (services, actor, { messageId, reaction, on }) =>
  changeMessage(services, actor, messageId, ({ deleted, reactions }) => {
    found(!deleted);
    const others = reactions?.[reaction]?.filter((userId) => userId !== actor.user.id) ?? [];
    const changed = { ...reactions, [reaction]: on ? [...others, actor.user.id] : others };
    const given = Object.entries(changed).filter(([, userIds]) => userIds.length > 0);
    return { reactions: given.length > 0 ? Object.fromEntries(given) : null };
  });
