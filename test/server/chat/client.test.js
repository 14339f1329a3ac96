import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { ANSWER_MS, QUIET_MS, retryDelay } from '../../../mobile/src/chat/client/connection.js';
import { createChatClient } from '../../../mobile/src/chat/client/index.js';
import { GIVE_UP_MS } from '../../../mobile/src/chat/client/outbox.js';
import { TYPING_SHOWN_MS } from '../../../mobile/src/chat/client/typing.js';
import { createMemoryChat } from '../../helpers/memorySocket.js';

const [userId, roomId] = ['emi', 'sales'];

/** The app's client on the in-memory socket. `pass(ms)` moves its clock and delivers what is in transit. */
async function startClient(t) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const server = createMemoryChat({ userId, roomId });
  const room = { id: roomId, unread: 2, muted: false };
  const answer = async (path) => ({ ...room, rooms: [], items: path === '/rooms' ? [room] : [], nextCursor: null });
  const http = { get: t.mock.fn(answer) };
  const { openSocket } = server;
  const client = createChatClient({ userId, http, openSocket, timers: globalThis, now: Date.now, random: Math.random });
  async function pass(ms = 0) {
    t.mock.timers.tick(ms);
    server.flush();
    await settle();
  }
  client.start();
  await pass();
  return { server, client, http, pass, state: client.store.getState };
}

describe('the app’s chat client', () => {
  it('waits longer after each failure, up to a ceiling, with jitter', () => {
    const delays = (chance) => [0, 1, 2, 9].map((failures) => retryDelay(failures, () => chance));
    assert.deepEqual(delays(0), [250, 500, 1000, 2500]);
    assert.deepEqual(delays(1), [500, 1000, 2000, 5000]);
  });

  it('keeps trying through an outage without hammering the server', async (t) => {
    const { server, pass, state } = await startClient(t);
    server.mode = 'refusing';
    server.sockets[0].onclose();
    for (let elapsed = 0; elapsed < 60_000; elapsed += 250) await pass(250);
    assert.ok(server.sockets.length >= 14 && server.sockets.length <= 28);
    server.mode = 'normal';
    await pass(5000);
    assert.equal(state().connected, true);
  });

  it('backs off from a server that takes the socket but fails each catch-up, however busy the room', async (t) => {
    const { server, http, pass } = await startClient(t);
    http.get.mock.mockImplementation(() => Promise.reject(new Error('Unavailable')));
    server.sockets[0].onclose();
    for (let elapsed = 0; elapsed < 60_000; elapsed += 250) {
      t.mock.timers.tick(250);
      server.emit({ type: 'unread', roomId, count: 1 });
      await pass();
    }
    assert.ok(server.sockets.length <= 28);
  });

  it('catches up on a short list and its open room in two requests', async (t) => {
    const { server, client, http, pass, state } = await startClient(t);
    client.keepOpen(roomId);
    await client.enterRoom(roomId);
    http.get.mock.resetCalls();
    server.sockets[0].onclose();
    await pass(500);
    const paths = http.get.mock.calls.map((call) => call.arguments[0]);
    assert.deepEqual(paths, ['/rooms', `/rooms/${roomId}/changes`]);
    assert.deepEqual(state().unread, { [roomId]: { count: 2, muted: false } });
  });

  it('replaces its socket when the network goes, and keeps the new one when it is back', async (t) => {
    const { server, client, pass, state } = await startClient(t);
    client.setOnline(false);
    await pass(500);
    client.setOnline(true);
    assert.deepEqual([server.sockets.length, state().connected], [2, true]);
  });

  it('notices a connection that has gone silent, and keeps one that answers', async (t) => {
    const { server, pass, state } = await startClient(t);
    await pass(QUIET_MS);
    await pass(ANSWER_MS);
    assert.equal(state().connected, true);
    server.mode = 'mute';
    await pass(QUIET_MS);
    await pass(ANSWER_MS);
    assert.equal(state().connected, false);
  });

  it('sends 了解 again when its acknowledgement is lost, and it is stored once', async (t) => {
    const { server, client, pass, state } = await startClient(t);
    server.mode = 'mute';
    client.send({ roomId, body: '了解' });
    await pass();
    server.mode = 'normal';
    server.sockets[0].onclose();
    await pass(500);
    assert.equal(server.received.filter(({ type }) => type === 'send').length, 2);
    assert.deepEqual([server.messages.length, state().outbox], [1, []]);
  });

  it('marks a message as failed in the end, keeps it, and can retry it', async (t) => {
    const { server, client, pass, state } = await startClient(t);
    server.mode = 'refusing';
    server.sockets[0].onclose();
    client.send({ roomId, body: 'On my way' });
    await pass(GIVE_UP_MS);
    assert.equal(state().outbox[0].failure, 'unreachable');
    server.mode = 'normal';
    client.retry(state().outbox[0]);
    await pass(5000);
    assert.deepEqual([server.messages[0].body, state().outbox], ['On my way', []]);
  });

  it('passes on what the server refuses', async (t) => {
    const { server, client, pass, state } = await startClient(t);
    client.send({ roomId, body: ' ' });
    client.send({ roomId, body: 'Shelf.png', kind: 'inlineImage' });
    await pass();
    assert.equal(state().outbox[0].failure, 'invalid_body');
    const [image] = server.messages;
    await Promise.all([
      assert.rejects(client.edit(image.id, 'x'), { code: 'not_editable' }),
      client.delete(image.id),
      pass(),
    ]);
    assert.equal(image.deleted, true);
  });

  it('thins out typing and read marks, and forgets a typist who stops', async (t) => {
    const { server, client, pass, state } = await startClient(t);
    for (let position = 1; position <= 50; position += 1) {
      client.announceTyping(roomId);
      client.markRead(roomId, position);
    }
    server.emit({ type: 'typing', roomId, userId: 'taro', name: 'Taro' });
    await pass(1000);
    assert.deepEqual(
      server.received.map(({ type, position }) => position ?? type),
      ['typing', 1, 50],
    );
    assert.deepEqual(state().typing[roomId], { taro: 'Taro' });
    await pass(TYPING_SHOWN_MS);
    assert.deepEqual(state().typing[roomId], {});
  });
});
