import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import sharp from 'sharp';
import { addMailCompany, startTestMailServer } from '../helpers/mail.js';
import { button, field, longPress, needsChromium, phoneState, see, shown, startPhones } from '../helpers/phones.js';
import { signInByHand } from '../helpers/signIn.js';
import { openSocket } from '../helpers/socket.js';
import { startConvertingInro, upload } from '../helpers/viewer.js';

// Every piece of work data in this story holds this word.
const SECRET = /Orchid/;

/** The names in every storage that a page has. */
async function storedOn(page) {
  const inPage = await page.evaluate(async () => [
    ...Object.keys(sessionStorage),
    ...Object.keys(localStorage),
    ...(await indexedDB.databases()).map(({ name }) => name),
    ...(await caches.keys()),
    ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
  ]);
  return [...inPage, ...(await page.context().cookies()).map(({ name }) => name)].sort();
}

describe('what is left on the phone', needsChromium(), () => {
  let inro, phones, mailServer, person, page;
  const visited = [];
  before(async () => {
    [inro, mailServer] = await Promise.all([startConvertingInro(), startTestMailServer()]);
    phones = await startPhones(inro);
    person = await (await addMailCompany(inro, mailServer, { copyPasteAllowed: true })).addMailUser('Emi Kondo');
    await person.receive({ subject: 'Orchid budget', text: 'Orchid costs nine million' });

    const picture = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'purple' } })
      .png()
      .toBuffer();
    const { body: file } = await upload(person, 'Orchid.png', picture);
    const { body: room } = await person.post('/rooms', { title: 'Orchid team', memberIds: [] });
    const socket = await openSocket(inro, person);
    socket.send({ type: 'send', roomId: room.id, body: file.name, kind: 'file', fileRef: file.id });
    socket.send({ type: 'send', roomId: room.id, body: 'Orchid ships in May' });
    await Promise.all([socket.next('message'), socket.next('message')]);
    page = await phones.open(person);
  });
  after(async () => {
    await phones?.stop();
    await inro?.stop();
    await mailServer?.stop();
  });

  const tap = (text) => shown(page, text, { exact: true }).last().click();
  const openTab = (name) => page.getByRole('tab', { name }).click();

  async function noteAndGoBack() {
    visited.push(page.url());
    await button(page, 'Back').click();
  }

  it('holds only the token and LocalPrefs after mail, chat and a file were used', async () => {
    const cacheable = [];
    page.on('response', (response) => {
      const mayBeCached = response.url().includes('/api/') && response.headers()['cache-control'] !== 'no-store';
      if (mayBeCached) cacheable.push(response.url());
    });

    await openTab('Mail');
    await tap('Orchid budget');
    await see(page, 'Orchid costs nine million');
    await noteAndGoBack();

    await openTab('Chat');
    await tap('Orchid team');
    await field(page, 'Message').fill('Orchid draft');
    await longPress(shown(page, /^Orchid ships in May/));
    await button(page, 'Copy').click();
    await page.getByRole('button', { name: 'Open Orchid.png' }).click();
    await page.getByRole('img', { name: /Page 1/ }).waitFor();
    await noteAndGoBack();
    await see(page, 'Orchid team');
    await noteAndGoBack();

    await openTab('Home');
    await tap('Settings');
    await tap('Gesture menu');
    await tap('Simple');
    await tap('Privacy');
    await see(page, 'Sign-in key');
    await see(page, 'Two preferences');

    assert.deepEqual(await storedOn(page), ['localPrefs', 'token']);
    const { token, localPrefs } = await page.evaluate(() => ({ ...sessionStorage }));
    assert.equal(token, person.token);
    assert.deepEqual(JSON.parse(localPrefs).state, { gestureMode: 'simple', filterOverride: null });
    assert.deepEqual(cacheable, []);
  });

  it('acceptance check 12: sign-out cleanup', async () => {
    assert.match((await phoneState(page)).clipboard, SECRET);
    await button(page, 'Back').click();
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await field(page, 'Company code').waitFor();
    assert.doesNotMatch(await page.content(), SECRET);
    assert.equal((await phoneState(page)).clipboard, '');
    assert.deepEqual(await storedOn(page), ['localPrefs']);

    for (const url of visited) {
      await page.goto(url);
      await field(page, 'Company code').waitFor();
      assert.doesNotMatch(await page.content(), SECRET);
    }
    await signInByHand(page, person);
    await see(page, 'Orchid ships in May');
  });
});
