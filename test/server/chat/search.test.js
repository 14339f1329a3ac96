import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { DAY } from '@inro/rules/limits.js';
import fc from 'fast-check';
import { indexSomeBlocks } from '../../../server/src/chat/searchIndex.js';
import { addChatters, addGroup, bodiesOf, fetchAll, NO_RATE_LIMIT, sayAll } from '../../helpers/chat.js';
import { startInro } from '../../helpers/inro.js';

describe('message search', () => {
  let inro;
  before(async () => (inro = await startInro(NO_RATE_LIMIT)));
  after(() => inro.stop());

  const find = (person, q, more = '') => fetchAll(person, `/messages?q=${encodeURIComponent(q)}${more}`);

  it('finds parts of words, in one’s own rooms only', async () => {
    const { emi, taro, nao, room } = await addChatters(inro);
    const other = await addGroup(emi, [nao], 'Finance');
    await sayAll(emi, room, ['東日本営業部の会議', 'ﾀｶﾊｼさんへ', 'Up 100% on last year', 'Up 1000', '佐藤 美香']);
    await emi.say(other, '営業利益');
    assert.deepEqual(bodiesOf(await find(taro, '営業')), ['東日本営業部の会議']);
    assert.deepEqual(bodiesOf(await find(taro, 'たかはし')), ['ﾀｶﾊｼさんへ']);
    assert.deepEqual(bodiesOf(await find(taro, 'YEAR 100%')), ['Up 100% on last year']);
    assert.deepEqual(bodiesOf(await find(taro, '佐藤美香')), ['佐藤 美香']);
    for (const q of ['lastyear', '_', '\\', ' ']) assert.deepEqual(await find(taro, q), []);
    const [hit, ...rest] = await find(emi, '業', `&roomId=${other.id}`);
    assert.deepEqual([hit.roomTitle, rest], ['Finance', []]);
  });

  it('agrees with reading every message, old or recent: before indexing, after it, and after edits', async () => {
    const { emi, taro, room } = await addChatters(inro);
    const words = fc.array(fc.constantFrom(...'営業部見積書会議', 'quote ', 'price ', 'meeting '), {
      minLength: 1,
      maxLength: 4,
    });
    const bodies = fc.sample(words, { seed: 4, numRuns: 2400 }).map((list) => list.join(''));
    const rooms = [room, await addGroup(emi, [taro]), await addGroup(emi, [taro])];
    const spread = (some, roomCount) => Promise.all(some.map((body, index) => emi.say(rooms[index % roomCount], body)));
    inro.clock.advance(-90 * DAY);
    const old = await spread(bodies.slice(0, 1300), 3);
    inro.clock.reset();
    const messages = [...old, ...(await spread(bodies.slice(1300), 2))];

    async function assertAgreement() {
      for (const q of ['営業', '見積書', 'uot ric 会', 'tingme', 'zebra']) {
        const expected = messages.filter(({ body }) => q.split(' ').every((term) => body.includes(term)));
        const hits = await find(taro, q);
        assert.deepEqual(hits.map(({ id }) => id).sort(), expected.map(({ id }) => id).sort(), q);
        const times = hits.map(({ createdAt }) => createdAt);
        assert.deepEqual(times, times.toSorted().reverse());
      }
    }

    await assertAgreement();
    while (await indexSomeBlocks(inro.services));
    await assertAgreement();
    for (const message of [messages[0], messages[93], messages[96], messages.at(-1)]) {
      await emi.ask({ type: 'edit', messageId: message.id, body: (message.body = 'A zebra') });
    }
    await assertAgreement();
  });
});
