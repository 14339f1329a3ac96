import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { vcard } from '../../../dev/systems/dav/texts.js';
import { allPages, bodyOf, contacts } from '../../helpers/dav.js';
import { cardPicture, keepsContacts } from '../../helpers/davSuites/contacts.js';
import { setUpDav } from '../../helpers/davSuites/setUp.js';
import { outcome } from '../../helpers/http.js';
import { upload } from '../../helpers/viewer.js';

const namesFor = async (person, q = '') => (await allPages(person, '/contacts', { q })).map(({ name }) => name);

describe('contacts', () => {
  const { addPerson } = setUpDav();
  keepsContacts(addPerson);

  it('sorts by reading, and finds by any spelling of a name, company or number', async () => {
    const person = await addPerson();
    for (const [name, reading] of Object.entries({ 佐藤: 'サトウ', 阿部: 'あべ', 加藤: 'ｶﾄｳ' })) {
      await contacts.create(person, { name, reading });
    }
    const numbers = [{ number: '+81 3-1234-5678' }];
    await contacts.create(person, { name: '髙橋', reading: 'タカハシ', company: '東日本営業部', numbers });
    assert.deepEqual(await namesFor(person), ['阿部', '加藤', '佐藤', '髙橋']);
    for (const q of ['高橋', 'たかはし', 'ﾀｶﾊｼ', '営業', '営業 高橋', '0312345678', '1234-56']) {
      assert.deepEqual(await namesFor(person, q), ['髙橋'], q);
    }
  });

  it('pages through people of one name without a gap, and leaves groups out', async () => {
    const person = await addPerson();
    await person.contacts.put(
      'group.vcf',
      vcard('UID:group', 'FN:Golf', 'N:Golf;;;;', 'X-ADDRESSBOOKSERVER-KIND:group'),
    );
    for (let n = 0; n < 35; n += 1) await person.contacts.put(`${n}.vcf`, vcard(`UID:${n}`, 'FN:Sato', 'N:Sato;;;;'));
    assert.equal((await bodyOf(person.get('/contacts'))).items.length, 30);
    assert.equal(new Set((await allPages(person, '/contacts')).map(({ id }) => id)).size, 35);
  });

  it("names a caller and suggests an address from one's own contacts only", async () => {
    const person = await addPerson();
    const colleague = await addPerson({ company: person.company });
    const numbers = [{ number: '03-1234-5678 内線123' }];
    await contacts.create(person, {
      name: 'Lena Berg',
      company: 'Nordfisk',
      numbers,
      emails: ['lena@nordfisk.example'],
    });
    const callerFor = async (who) => (await bodyOf(who.post('/calls/lookup', { number: '+81312345678' }))).caller;
    const suggestedTo = async (who) => (await bodyOf(who.get('/people/suggestions?q=berg'))).items;

    const { name, company } = await callerFor(person);
    assert.deepEqual([name, company], ['Lena Berg', 'Nordfisk']);
    assert.deepEqual(await suggestedTo(person), [{ name: 'Lena Berg', email: 'lena@nordfisk.example' }]);
    assert.equal(await callerFor(colleague), null);
    assert.deepEqual(await suggestedTo(colleague), []);
  });

  it("keeps a contact and its business card from colleagues, and takes only one's own images", async () => {
    const person = await addPerson();
    const colleague = await addPerson({ company: person.company });
    const file = await bodyOf(upload(person, 'card.png', await cardPicture(200)));
    const { id, cardImageRef } = await contacts.read(
      person,
      await contacts.create(person, { name: 'Lena', cardImageRef: file.id }),
    );
    assert.equal(outcome(await colleague.get(`/contacts/${id}`)), '404 not_found');
    assert.equal(outcome(await colleague.get(`/files/${cardImageRef}/picture`)), '404 not_found');
    assert.equal(outcome(await colleague.post('/contacts', { name: 'Lena', cardImageRef: file.id })), '404 not_found');
    const notes = await bodyOf(upload(person, 'card.txt', 'Not a picture'));
    assert.equal(outcome(await contacts.change(person, id, { cardImageRef: notes.id })), '422 unreadable');
  });
});
