import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { MINUTE } from '@inro/rules/limits.js';
import {
  addChatters,
  addGroup,
  bodiesOf,
  connect,
  fetchAll,
  NO_RATE_LIMIT,
  numbered,
  sayAll,
} from '../../helpers/chat.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const received = ({ events }) => events.filter(({ type }) => type === 'message');

describe('sending', () => {
  let inro, second, emi, taro, nao;
  before(async () => {
    inro = await startInro(NO_RATE_LIMIT);
    second = await inro.addServer();
    ({ emi, taro, nao } = await addChatters(inro));
  });
  after(() => inro.stop());

  it('works with only the fields of the specification, and stores before it acknowledges', async () => {
    const room = await addGroup(emi, [taro]);
    emi.send({ type: 'send', roomId: room.id, body: 'Good morning' });
    const { seq, message } = await emi.next('message');
    assert.deepEqual(await fetchAll(taro, `/rooms/${room.id}/messages`), [message]);
    assert.deepEqual(await taro.next('message'), { type: 'message', seq, message });
    const { senderId, kind, fileRef, editedAt, deleted } = message;
    assert.deepEqual([senderId, kind, fileRef, editedAt, deleted], [emi.id, 'text', null, null, false]);
    assert.deepEqual(received(nao), []);
  });

  it('takes 4,000 emoji to another process, and refuses 4,001', async () => {
    const room = await addGroup(emi, [taro]);
    const elsewhere = await connect(second, taro);
    await emi.say(room, '😀'.repeat(4000));
    assert.equal((await elsewhere.next('message')).message.body, '😀'.repeat(4000));
    await assert.rejects(emi.say(room, '😀'.repeat(4001)), /invalid_body/);
  });

  it('stores a retry once, however and wherever it comes, and acknowledges each', async () => {
    const room = await addGroup(emi, [taro]);
    const elsewhere = await connect(second, emi);
    const retry = (person) => person.say(room, '了解', { clientId: 'once' });
    const answers = [...(await Promise.all([emi, emi, elsewhere].map(retry))), await retry(emi)];
    assert.equal(new Set(answers.map(({ id }) => id)).size, 1);

    taro.send({ type: 'send', roomId: room.id, body: 'The same key, from someone else', clientId: 'once' });
    await taro.next('message', ({ message }) => message.senderId === taro.id);
    const heard = received(taro).filter(({ message }) => message.roomId === room.id);
    assert.deepEqual(bodiesOf(heard.map(({ message }) => message)), ['了解', 'The same key, from someone else']);
  });

  it('delivers a message whose commit went through while its answer was lost', async (t) => {
    const room = await addGroup(emi, [taro]);
    await taro.next('room', ({ roomId }) => roomId === room.id);
    const { pool } = inro.services.db;
    const query = pool.query.bind(pool);
    t.mock.method(pool, 'query', async (statement) => {
      const result = await query(statement);
      if (String(statement.values).includes('In doubt')) throw new Error('Connection terminated unexpectedly');
      return result;
    });
    await assert.rejects(emi.say(room, 'In doubt'));
    await taro.next('message', ({ message }) => message.body === 'In doubt');
  });

  it('shows everyone one order across processes, and keeps each sender’s own', async () => {
    const room = await addGroup(emi, [taro]);
    const people = [await connect(inro, emi), await connect(second, taro)];
    await Promise.all(
      people.map(async (person) => {
        for (let round = 0; round < 10; round += 1) await sayAll(person, room, numbered(50).splice(5 * round, 5));
      }),
    );
    const stored = (await fetchAll(emi, `/rooms/${room.id}/messages`)).reverse();
    for (const person of people) {
      await person.ask({ type: 'read', roomId: room.id });
      if (received(person).length < 100) await person.next('message', ({ seq }) => seq === 100);
      assert.deepEqual(
        received(person).map(({ message }) => message),
        stored,
      );
      assert.deepEqual(bodiesOf(stored.filter(({ senderId }) => senderId === person.id)), numbered(50));
    }
  });

  it('puts a reply after its question, whatever the clocks say', async () => {
    const room = await addGroup(emi, [taro]);
    await emi.say(room, 'Question');
    inro.clock.advance(-10 * MINUTE);
    await taro.say(room, 'Reply', { createdAt: new Date(inro.clock.now()) });
    inro.clock.reset();
    assert.deepEqual(bodiesOf(await fetchAll(emi, `/rooms/${room.id}/messages`)), ['Reply', 'Question']);
  });

  it('leaves no hole in 75 missed messages, by any way of asking', async () => {
    const room = await addGroup(emi, [taro]);
    const last = await emi.say(room, 'Seen');
    await sayAll(emi, room, numbered(75));
    const path = `/rooms/${room.id}`;
    assert.equal((await taro.get(`${path}/messages`)).body.items.length, 30);
    assert.deepEqual(bodiesOf(await fetchAll(taro, `${path}/messages`)).reverse(), ['Seen', ...numbered(75)]);
    assert.deepEqual(bodiesOf(await fetchAll(taro, `${path}/messages?after=${last.id}`)), numbered(75));
    assert.deepEqual(bodiesOf(await fetchAll(taro, `${path}/changes?since=${last.seq}`)), numbered(75));
  });

  it('refuses bad frames one by one, alone or among neighbours that are stored', async () => {
    const [room, other] = [await addGroup(emi, [taro]), await addGroup(nao, [])];
    const foreign = await nao.say(other, 'Private');
    const attempts = [
      [{ body: 'First' }, undefined],
      [{ body: 'a\0b' }, 'invalid_body'],
      [{ body: '\ud83d' }, 'invalid_body'],
      [{ body: { text: 'x' } }, 'invalid_body'],
      [{ body: ' ' }, 'invalid_body'],
      [{ roomId: other.id }, 'not_found'],
      [{ roomId: 'x'.repeat(2000) }, 'not_found'],
      [{ roomId: '\0' }, 'invalid_request'],
      [{ replyTo: foreign.id }, 'not_found'],
      [{ replyTo: `${room.id}-999` }, 'not_found'],
      [{ kind: 'file' }, 'invalid_request'],
      [{ type: 'constructor' }, 'invalid_request'],
      [{ body: 'Last' }, undefined],
    ];
    const attempt = (fields) => emi.ask({ type: 'send', roomId: room.id, body: 'x', ...fields });
    const answers = attempts.map(([fields]) => attempt(fields));
    assert.deepEqual(
      (await Promise.all(answers)).map(({ code }) => code),
      attempts.map(([, code]) => code),
    );
    assert.deepEqual(bodiesOf(await fetchAll(taro, `/rooms/${room.id}/messages`)), ['Last', 'First']);
    for (const [fields, code] of attempts) assert.equal((await attempt(fields)).code, code);
  });

  it('answers odd queries without failing', async () => {
    const room = await addGroup(emi, [taro]);
    const ask = async (query) => outcome(await emi.get(`/rooms/${room.id}/${query}`));
    assert.equal(await ask('messages?cursor=nonsense'), '400 invalid_request');
    assert.equal(await ask('messages?after=nonsense'), '404 not_found');
    assert.equal(await ask('messages?before=9007199254740991'), '200');
    assert.equal(await ask('changes?since=9007199254740991'), '200');
    assert.equal(await ask('changes?since=-1'), '400 invalid_request');
  });
});
