import { MINUTE } from '@inro/rules/limits.js';
import { editMessage, reactToMessage } from '../../../server/src/chat/changing.js';
import { MESSAGES_CHANGED } from '../../../server/src/chat/feeds.js';
import { createRoom } from '../../../server/src/chat/membership.js';
import { appendMessages } from '../../../server/src/chat/appendSql.js';
import { changeSettings } from '../../../server/src/chat/rooms.js';
import { draftMessage } from '../../../server/src/chat/sending.js';
import { messageIdOf } from '../../../server/src/chat/shapes.js';
import { markRead } from '../../../server/src/chat/signals.js';
import { storeFile } from '../../../server/src/files/index.js';
import { conversations } from './conversations.js';

async function upload(services, actor, attachmentName) {
  const { kind, name, make } = (await import('./attachments.js')).attachments[attachmentName];
  return { kind, fileRef: (await storeFile(services, actor, { name, bytes: await make() })).id };
}

async function seedConversation(services, { tenant, users }, { title, members, lines, unread = {}, mutedBy = [] }) {
  const as = (handle) => ({ tenant, user: users[handle] });
  const memberIds = members.map((handle) => users[handle].id);
  const minutesAgo = (minutes) => services.clock.now() - minutes * MINUTE;
  const back = { ...services, clock: { now: () => minutesAgo(lines[0][0]) } };
  const { id: roomId } = await createRoom(back, as(members[0]), { title, memberIds });

  for (const [index, [age, sender, body, { answers, attaches, correctedTo, ...reactions } = {}]] of lines.entries()) {
    const file = attaches && (await upload(services, as(sender), attaches));
    const replyTo = answers && messageIdOf(roomId, answers);
    const draft = await draftMessage(services, as(sender), { roomId, body, replyTo, ...file });
    const notice = { ...services.bus.envelope, topic: MESSAGES_CHANGED };
    await appendMessages(services.db, [draft], { sentAt: new Date(minutesAgo(age)), notice });

    const messageId = messageIdOf(roomId, index + 1);
    if (correctedTo) await editMessage(services, as(sender), { messageId, body: correctedTo });
    for (const [reaction, handles] of Object.entries(reactions)) {
      for (const handle of handles) await reactToMessage(services, as(handle), { messageId, reaction, on: true });
    }
  }

  for (const handle of members) {
    await markRead(services, as(handle), { roomId, position: lines.length - (unread[handle] ?? 0) });
  }
  for (const handle of mutedBy) await changeSettings(services, as(handle), roomId, { muted: true });
}

async function seed(services, companies) {
  for (const [key, list] of Object.entries(conversations)) {
    await Promise.all(list.map((conversation) => seedConversation(services, companies[key], conversation)));
  }
}

export const startChat = () => ({ seed });
