import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startSession } from '../../../server/src/auth/index.js';
import { pushToSession } from '../../../server/src/chat/index.js';
import { admitToken } from '../../../server/src/gate/index.js';
import { addChatters, connect, NO_RATE_LIMIT, numbered, sayAll } from '../../helpers/chat.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { openSocket } from '../../helpers/socket.js';

describe('the chat socket', () => {
  let inro;
  before(async () => (inro = await startInro(NO_RATE_LIMIT)));
  after(() => inro.stop());

  it('refuses a bad token at the upgrade, and closes when the session ends', async () => {
    await assert.rejects(openSocket(inro, { token: 'wrong' }), { status: 401 });
    const { emi } = await addChatters(inro);
    await emi.post('/auth/logout');
    assert.equal((await emi.next('error')).code, 'unauthorized');
    assert.equal(await emi.closed, 1008);
  });

  it('carries policy and pushes, but no chat, while chat is switched off', async () => {
    const { company, emi, room } = await addChatters(inro);
    const tablet = await connect(inro, await startSession(inro.services, emi));
    const { version } = await company.setPolicy({ features: { chat: false } });
    assert.equal((await emi.next('policy')).version, version);
    assert.equal(outcome(await emi.get('/rooms')), '403 feature_disabled');

    const { session } = await admitToken(inro.services, emi.token);
    await pushToSession(inro.services, { userId: emi.id, sessionId: session.id }, { type: 'download' });
    await emi.next('download');
    await tablet.next('policy');
    await assert.rejects(tablet.say(room, 'Hello'), /feature_disabled/);
    assert.ok(tablet.events.every(({ type }) => type !== 'download'));
  });

  it('answers malformed and oversized frames with an error, and goes on', async () => {
    const { emi, taro, room } = await addChatters(inro);
    const oversized = JSON.stringify({ type: 'send', roomId: room.id, body: 'x'.repeat(70_000) });
    for (const frame of ['{', 'null', '[]', '7', '{"type":"send"}', Buffer.from([0xff, 0]), oversized]) {
      emi.ws.send(frame);
      assert.equal((await emi.next('error')).code, 'invalid_request');
    }
    await emi.say(room, 'Still here');
    emi.ws.send(Buffer.alloc(2 * 1024 * 1024));
    assert.equal(await emi.closed, 1009);
    await taro.say(room, 'So am I');
  });

  it('drops a reader that stops reading, and nobody else', async () => {
    const { emi, taro, room } = await addChatters(inro);
    taro.ws.pause();
    // JSON spends six bytes on each of these characters, so this is about 17 MB.
    const [batches, batch] = [14, Array(50).fill('\x01'.repeat(4000))];
    for (let round = 0; round < batches; round += 1) await sayAll(emi, room, batch);
    taro.ws.resume();
    assert.equal(await taro.closed, 1006);
    assert.ok(taro.events.length < batches * batch.length);
  });

  it('writes no token or message to the log', async () => {
    const { emi, room } = await addChatters(inro);
    await emi.say(room, 'confidential');
    await emi.get('/messages?q=confidential');
    assert.ok(inro.logLines.length > 0);
    assert.ok(inro.logLines.every((line) => !line.includes(emi.token) && !line.includes('confidential')));
  });
});

describe('the rate limit', () => {
  it('holds one person across their sockets, and nobody else', async (t) => {
    const inro = await startInro({ environment: { CHAT_RATE_LIMIT: '5' } });
    t.after(inro.stop);
    const { emi, taro, room } = await addChatters(inro);
    const phones = [emi, await connect(inro, emi)];
    const send = (body, index) => phones[index % 2].ask({ type: 'send', roomId: room.id, body });
    const answers = await Promise.all(numbered(200).map(send));
    const stored = answers.filter(({ code }) => code !== 'rate_limited');
    assert.ok(stored.length >= 5 && stored.length < 100);
    assert.equal((await taro.say(room, 'Unaffected')).position, stored.length + 1);
  });
});
