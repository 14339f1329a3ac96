import { deleteRefusal, editRefusal, isValidBody } from '@inro/rules/chat.js';

/**
 * The chat socket's events without a network or a database, for one person in one room. It is for what a real server
 * cannot be made to do on cue: set `mode` to `refusing` (no socket opens), `mute` (it stores, and says nothing) or
 * `normal`. Nothing moves until `flush()`.
 */
export function createMemoryChat({ userId, roomId }) {
  const chat = { mode: 'normal', messages: [], received: [], sockets: [], openSocket, emit, flush };
  const inTransit = [];
  let seq = 0;

  function flush() {
    while (inTransit.length > 0) inTransit.shift()();
  }

  function emit(event) {
    const socket = chat.sockets.at(-1);
    const data = JSON.stringify(event);
    if (chat.mode === 'normal') inTransit.push(() => socket.onmessage?.({ data }));
  }

  function change({ messageId, clientId }, refusalOf, fields) {
    const message = chat.messages.find(({ id }) => id === messageId);
    const code = message ? refusalOf(message, userId) : 'not_found';
    if (code) return emit({ type: 'error', code, clientId });
    Object.assign(message, fields, { seq: (seq += 1) });
    const { position, deleted } = message;
    emit(deleted ? { type: 'deleted', seq, roomId, messageId, position } : { type: 'edited', seq, message });
    emit({ type: 'done', clientId });
  }

  const handlers = {
    send({ body, kind = 'text', clientId }) {
      if (!isValidBody(body)) return emit({ type: 'error', code: 'invalid_body', clientId });
      const stored = chat.messages.find((message) => message.clientId === clientId);
      if (stored) return emit({ type: 'message', seq: stored.seq, message: stored, repeated: true });
      const position = chat.messages.length + 1;
      seq += 1;
      chat.messages.push({
        id: `${roomId}-${position}`,
        roomId,
        position,
        seq,
        senderId: userId,
        kind,
        body,
        clientId,
      });
      emit({ type: 'message', seq, message: chat.messages.at(-1) });
    },
    edit: (event) => change(event, editRefusal, { body: event.body, editedAt: new Date().toISOString() }),
    delete: (event) => change(event, deleteRefusal, { body: '', deleted: true }),
    read: () => emit({ type: 'unread', roomId, count: 0 }),
    ping: () => emit({ type: 'pong' }),
  };

  function receive(event) {
    chat.received.push(event);
    handlers[event.type]?.(event);
  }

  function openSocket() {
    const socket = { send: (data) => inTransit.push(() => receive(JSON.parse(data))), close() {} };
    chat.sockets.push(socket);
    if (chat.mode === 'refusing') inTransit.push(() => socket.onclose?.());
    else emit({ type: 'ready' });
    return socket;
  }

  return chat;
}
