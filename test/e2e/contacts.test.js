import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { allPages, contacts } from '../helpers/dav.js';
import { cardPicture } from '../helpers/davSuites/contacts.js';
import { setUpDavPhones } from '../helpers/davSuites/setUp.js';
import { button, field, needsChromium, phoneState, see, seeNo } from '../helpers/phones.js';

describe('contacts', needsChromium(), () => {
  const running = setUpDavPhones();

  it('creates a contact with a business card, then finds, calls, edits and deletes it', async () => {
    const person = await running.addPerson();
    await contacts.create(person, { name: 'Omar Haddad' });
    const page = await running.phones.open(person, { path: '/contacts' });

    await button(page, 'New contact').click();
    await field(page, 'Email').fill('lena');
    await button(page, 'Save').click();
    await see(page, 'Enter a name.');
    await see(page, /Enter an address/);
    const typed = { Name: 'Lena Berg', Company: 'Nordfisk', Phone: '03-1234-5678', Email: 'lena@nordfisk.example' };
    for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
    await button(page, 'Add a business card').click();
    const choosing = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /this phone/i }).click();
    await (await choosing).setFiles({ name: 'card.png', mimeType: 'image/png', buffer: await cardPicture(600) });
    await see(page, 'Replace the card');
    await button(page, 'Save').click();

    await button(page, 'Call').click();
    await page.locator('img[alt="Business card"][src^="data:"]').waitFor();
    assert.match(JSON.stringify(await phoneState(page)), /tel:\+81312345678/);

    await button(page, 'Back').click();
    await see(page, '2 contacts');
    await page.getByRole('searchbox').fill('nordfisk');
    await seeNo(page, 'Omar Haddad');
    await page.getByRole('button', { name: /Lena Berg/ }).click();
    await button(page, 'Edit').click();
    await field(page, 'Job title').fill('Buyer');
    await field(page, 'Phone 2').fill('090-1111-2222');
    await button(page, 'Back').click();
    await see(page, 'Discard your changes?');
    await button(page, 'Cancel').click();
    await button(page, 'Save').click();
    await button(page, 'Delete contact').waitFor();
    await see(page, 'Buyer');
    const [saved] = await allPages(person, '/contacts');
    assert.deepEqual([saved.phones, Boolean(saved.cardImageRef)], [['03-1234-5678', '090-1111-2222'], true]);

    await button(page, 'Delete contact').click();
    await button(page, 'Delete').click();
    await see(page, 'No matches');
    assert.equal((await allPages(person, '/contacts')).length, 1);
  });
});
