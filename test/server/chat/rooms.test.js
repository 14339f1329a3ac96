import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createWriter } from '../../../dev/bench/chat/sentences.js';
import { seededRandom } from '../../../dev/random.js';
import { addChatters, addGroup, connect, fetchAll, NO_RATE_LIMIT, numbered, sayAll } from '../../helpers/chat.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const titlesOf = async (person, query = '') => (await fetchAll(person, `/rooms?${query}`)).map(({ title }) => title);

describe('rooms', () => {
  let inro, second;
  before(async () => {
    inro = await startInro(NO_RATE_LIMIT);
    second = await inro.addServer();
  });
  after(() => inro.stop());

  it('give two people one direct room, named after the other', async () => {
    const { emi, taro, nao } = await addChatters(inro);
    const open = async (person, other) => (await person.post('/rooms', { memberIds: [other.id] })).body;
    const [hers, his] = await Promise.all([open(emi, taro), open(taro, emi)]);
    assert.deepEqual([hers.id, hers.title, his.title], [his.id, 'Taro Imai', 'Emi Kondo']);
    assert.deepEqual(hers.memberIds.sort(), [emi.id, taro.id].sort());
    assert.equal(outcome(await emi.post(`/rooms/${hers.id}/members`, { memberIds: [nao.id] })), '400 invalid_request');
    assert.deepEqual(await titlesOf(emi, 'filter=direct&q=imai'), ['Taro Imai']);
    assert.deepEqual(await titlesOf(emi, 'filter=group'), ['Sales East']);
  });

  it('do not exist for outsiders, and take nobody from another company', async () => {
    const { emi, nao, room } = await addChatters(inro);
    const stranger = await (await inro.addCompany()).addPerson();
    const requests = [
      ...['', '/messages', '/changes?since=0', '/members'].map((part) => ['GET', part]),
      ['PATCH', '', { title: 'Mine' }],
      ['PATCH', '/settings', { muted: true }],
      ['POST', '/members', { memberIds: [nao.id] }],
      ['DELETE', `/members/${emi.id}`],
    ];
    for (const [method, part, body] of requests) {
      for (const person of [nao, stranger]) {
        assert.equal(outcome(await person.request(method, `/rooms/${room.id}${part}`, body)), '404 not_found');
      }
    }
    for (const type of ['read', 'typing']) assert.equal((await nao.ask({ type, roomId: room.id })).code, 'not_found');
    assert.equal(outcome(await emi.post('/rooms', { title: 'Mixed', memberIds: [stranger.id] })), '404 not_found');
    assert.equal(
      outcome(await emi.post('/rooms', { title: 'Huge', memberIds: numbered(5001) })),
      '400 invalid_request',
    );
  });

  it('stop reaching a removed member and start reaching a new one at once, on any process', async () => {
    const { emi, taro, nao, room } = await addChatters(inro);
    const [sender, removed, added] = await Promise.all([emi, taro, nao].map((person) => connect(second, person)));
    await emi.post(`/rooms/${room.id}/members`, { memberIds: [nao.id] });
    await emi.delete(`/rooms/${room.id}/members/${taro.id}`);
    await sender.say(room, 'Between us');
    for (const phone of [nao, added]) assert.equal((await phone.next('message')).message.body, 'Between us');
    for (const phone of [taro, removed]) {
      await assert.rejects(phone.say(room, 'Hello?'), /not_found/);
      assert.doesNotMatch(JSON.stringify(phone.events), /Between us/);
    }
  });

  it('agree on what is unread across a person’s phones', async () => {
    const { emi, taro, room } = await addChatters(inro);
    const tablet = await connect(second, taro);
    async function assertUnread(expected) {
      for (const phone of [taro, tablet]) await phone.next('unread', ({ count }) => count === expected);
      assert.equal((await taro.get('/rooms')).body.items[0].unread, expected);
    }
    const [first, middle] = await sayAll(emi, room, numbered(40));
    await assertUnread(40);
    assert.equal((await emi.get('/rooms')).body.items[0].unread, 0);
    await emi.ask({ type: 'delete', messageId: middle.id });
    await assertUnread(39);

    const readers = async () => (await emi.get(`/rooms/${room.id}/members?readOf=${first.id}`)).body.total;
    assert.equal(await readers(), 0);
    tablet.send({ type: 'read', roomId: room.id });
    await assertUnread(0);
    assert.equal((await emi.next('seen')).position, 40);
    assert.equal(await readers(), 1);
  });

  it('fit a page of long previews in either script into 3 kB', async () => {
    const { emi, taro, nao } = await addChatters(inro);
    const { english, japanese } = createWriter(seededRandom(5));
    for (let index = 0; index < 30; index += 1) {
      const [sender, write] = index % 2 ? [taro, english] : [nao, japanese];
      await sender.say(await addGroup(emi, [sender], write(8).trim()), write(200));
    }
    const { length } = gzipSync(JSON.stringify((await emi.get('/rooms?brief=true')).body));
    assert.ok(length < 3000, `${length} bytes`);
  });

  it('are listed pinned first, then by their last message, with settings of one’s own', async () => {
    const { emi, taro, room } = await addChatters(inro);
    const groups = await Promise.all(numbered(34, 'Project').map((title) => addGroup(emi, [taro], title)));
    inro.clock.advance(1000);
    await taro.say(groups[3], 'News');
    await emi.patch(`/rooms/${room.id}/settings`, { pinned: true, muted: true, draft: 'Half a thou' });
    await taro.patch(`/rooms/${room.id}`, { title: '東日本営業部' });

    const titles = await titlesOf(emi);
    assert.deepEqual(
      [titles.slice(0, 2), titles.length, new Set(titles).size],
      [['東日本営業部', 'Project 4'], 35, 35],
    );
    assert.deepEqual(await titlesOf(emi, 'filter=unread'), ['Project 4']);
    assert.deepEqual(await titlesOf(emi, 'q=営業'), ['東日本営業部']);
    const [hers, his] = await Promise.all(
      [emi, taro].map(async (person) => (await person.get(`/rooms/${room.id}`)).body),
    );
    assert.deepEqual([hers.draft, hers.muted, his.draft, his.muted], ['Half a thou', true, '', false]);
  });
});
