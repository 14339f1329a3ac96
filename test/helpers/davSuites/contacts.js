import assert from 'node:assert/strict';
import { it } from 'node:test';
import sharp from 'sharp';
import { vcard } from '../../../dev/systems/dav/texts.js';
import { allPages, bodyOf, contacts } from '../dav.js';
import { outcome } from '../http.js';
import { upload } from '../viewer.js';

const FOREIGN_LINES = ['BDAY:1980-04-01', 'X-SKYPE:lena.berg', 'item1.TEL:555 0100', 'item1.X-ABLABEL:Boat'];
const foreignCard = (...lines) =>
  vcard('UID:one', 'FN:Dr. Lena Berg', 'N:Berg;Lena;;Dr.;', 'ORG:Nordfisk;Export;Asia', FOREIGN_LINES, lines);

export const cardPicture = (width) =>
  sharp({ create: { width, height: width / 2, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

export function keepsContacts(addPerson) {
  it('creates, edits and deletes a contact, and its words stay words', async () => {
    const person = await addPerson();
    const fields = {
      name: '髙橋 花子',
      reading: 'タカハシ ハナコ',
      company: 'A;B, C\\D & <Co>',
      department: '営業部',
      notes: `One\nEND:VCARD\nTEL:110 ${'😀'.repeat(60)}`,
      numbers: [{ number: '090-1234-5678', kind: 'mobile' }],
      emails: ['hanako@partner.example'],
    };
    const id = await contacts.create(person, fields);
    const saved = await contacts.read(person, id);
    assert.deepEqual({ ...saved, ...fields, familyName: '髙橋', givenName: '花子' }, saved);

    await bodyOf(contacts.change(person, id, { title: '課長', numbers: [{ number: '03-1234-5678' }], emails: [] }));
    assert.deepEqual(await allPages(person, '/contacts'), [
      {
        ...{ id, connectorId: 'contacts', name: fields.name, reading: fields.reading, company: fields.company },
        ...{ title: '課長', phones: ['03-1234-5678'], email: '', cardImageRef: null },
      },
    ]);
    await contacts.remove(person, id);
    assert.deepEqual(await allPages(person, '/contacts'), []);
  });

  it('keeps what it does not know of a card through an edit', async () => {
    const person = await addPerson();
    await person.contacts.put('one.vcf', foreignCard());
    const [{ id }] = await allPages(person, '/contacts');
    const { numbers } = await contacts.read(person, id);
    const changes = { name: 'Dr. Lena Holm', company: 'Sydfisk', numbers: [...numbers, { number: '555 0111' }] };
    await bodyOf(contacts.change(person, id, changes));
    const lines = (await person.contacts.get('one.vcf')).split('\n');
    for (const line of [...FOREIGN_LINES, 'N:Holm;Lena;;Dr.;', 'ORG:Sydfisk;Export;Asia', 'TEL;TYPE=WORK:555 0111']) {
      assert.ok(lines.includes(line), line);
    }
  });

  it('reports a card that was changed elsewhere', async () => {
    const person = await addPerson();
    await person.contacts.put('one.vcf', foreignCard());
    const [{ id }] = await allPages(person, '/contacts');
    const { version } = await contacts.read(person, id);
    await person.contacts.put('one.vcf', foreignCard('TITLE:Theirs'));
    assert.equal(outcome(await contacts.change(person, id, { version, title: 'Mine' })), '409 conflict');
    assert.equal((await allPages(person, '/contacts'))[0].title, 'Theirs');
  });

  it('keeps a business card with the contact, through other edits, until it is removed', async () => {
    const person = await addPerson();
    const file = await bodyOf(upload(person, 'card.png', await cardPicture(2400)));
    const id = await contacts.create(person, { name: 'Lena Berg', cardImageRef: file.id });
    await bodyOf(contacts.change(person, id, { title: 'Buyer' }));

    const [{ cardImageRef }] = await allPages(person, '/contacts');
    const { width, height } = await sharp(await bodyOf(person.get(`/files/${cardImageRef}/picture`))).metadata();
    assert.ok(width <= 1200);
    assert.equal(width, 2 * height);

    await bodyOf(contacts.change(person, id, { cardImageRef: null }));
    assert.equal((await contacts.read(person, id)).cardImageRef, null);
    assert.equal(outcome(await person.get(`/files/${cardImageRef}/picture`)), '404 not_found');
  });
}
