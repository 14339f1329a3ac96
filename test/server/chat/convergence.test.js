import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../../dev/random.js';
import { startServerProcess } from '../../../dev/serverProcess.js';
import { addGroup, fetchAll, NO_RATE_LIMIT } from '../../helpers/chat.js';
import { eventually } from '../../helpers/eventually.js';
import { startFlakyPhone } from '../../helpers/flakyPhone.js';
import { startInro } from '../../helpers/inro.js';

const SEEDS = (process.env.CHAT_SEEDS ?? '1').split(',').map(Number);
const STEPS = 500;
const CHECKED_EVERY = 50;

const summaryOf = ({ title, lastMessage, lastPosition, lastMessageAt }) => [
  title,
  lastMessage,
  lastPosition,
  lastMessageAt,
];

/** One random thing that a person or their network does. Actions that are listed twice are twice as likely. */
function act({ client, state, person, deafen, drop }, room, random, label) {
  const { messages } = state().timelines[room.id];
  const any = random.pick(messages.slice(-12));
  const own = random.pick(messages.filter(({ senderId }) => senderId === person.id).slice(-5));
  const send = () => client.send({ roomId: room.id, body: `Sent ${label}` });
  const reply = () => client.send({ roomId: room.id, body: `Reply ${label}`, replyTo: any?.id });
  const edit = () => own && client.edit(own.id, `Edited ${label}`);
  return random.pick([
    ...[send, send, send, reply, reply, edit, edit],
    () => own && client.delete(own.id),
    () => any && client.react(any.id, 'like', random.next() < 0.7),
    () => client.markRead(room.id, any?.position),
    () => random.pick([drop, drop, deafen])(),
    () => (random.next() < 0.3 ? person.patch(`/rooms/${room.id}`, { title: label }) : client.show(room.id)),
  ])();
}

async function assertEqualToFreshFetch({ person, state }, rooms) {
  assert.deepEqual(state().outbox, []);
  for (const { id } of rooms) {
    const stored = (await fetchAll(person, `/rooms/${id}/messages`)).reverse();
    const { messages } = state().timelines[id];
    assert.ok(messages.length >= Math.min(30, stored.length));
    assert.deepEqual(messages, stored.slice(-messages.length));
    const room = (await person.get(`/rooms/${id}?brief=true`)).body;
    assert.deepEqual(summaryOf(state().rooms[id]), summaryOf(room));
    assert.equal(state().unread[id]?.count ?? 0, room.unread);
  }
}

function assertConverges(phones, rooms) {
  phones.forEach((phone) => phone.recover());
  return eventually(async () => {
    for (const { client, state } of phones) {
      for (const entry of state().outbox) if (entry.failure) client.retry(entry);
    }
    for (const phone of phones) await assertEqualToFreshFetch(phone, rooms);
  });
}

describe('clients on a bad network, with a server process killed under them', () => {
  let inro, crashing;
  const startProcess = (port) =>
    startServerProcess({
      databaseUrl: inro.databaseUrl,
      port,
      environment: { ...NO_RATE_LIMIT.environment, CONVERSION_WORKERS: '0' },
    });
  before(async () => {
    inro = await startInro(NO_RATE_LIMIT);
    crashing = await startProcess();
  });
  after(async () => {
    await crashing.stop();
    await inro.stop();
  });

  for (const seed of SEEDS) {
    it(`end up equal to a fresh fetch, with every message stored once (seed ${seed})`, async (t) => {
      const random = seededRandom(seed);
      const company = await inro.addCompany();
      const people = await Promise.all(['Emi', 'Taro', 'Nao'].map((name) => company.addPerson(name)));
      const rooms = [await addGroup(people[0], people), await addGroup(people[1], people)];
      const phones = [...people, people[0]].map((person, index) =>
        startFlakyPhone(person, [inro, crashing], seededRandom(1000 * seed + index)),
      );
      const sent = new Set();
      for (const { client } of phones) {
        t.after(client.close);
        client.store.subscribe(({ outbox }) => outbox.forEach(({ clientId }) => sent.add(clientId)));
        rooms.forEach(({ id }) => client.keepOpen(id));
        await Promise.all(rooms.map(({ id }) => client.enterRoom(id)));
      }

      const crashAt = random.below(STEPS);
      let restarted;
      for (let step = 0; step < STEPS; step += 1) {
        if (step === crashAt) restarted = crashing.stop('SIGKILL').then(() => startProcess(crashing.port));
        // A refusal, such as of an edit that lost to a delete, is part of the story.
        Promise.resolve(act(random.pick(phones), random.pick(rooms), random, `at step ${step}`)).catch(() => {});
        if (random.next() < 0.6) await sleep(random.below(14));
        // Along the way too, because a later reload would hide an earlier mistake.
        if ((step + 1) % CHECKED_EVERY === 0) await assertConverges(phones, rooms);
      }
      crashing = await restarted;

      const stored = (await Promise.all(rooms.map(({ id }) => fetchAll(people[0], `/rooms/${id}/messages`)))).flat();
      assert.ok(sent.size > STEPS / 4);
      assert.deepEqual(stored.map(({ clientId }) => clientId).sort(), [...sent].sort());
    });
  }
});
