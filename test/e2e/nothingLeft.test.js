import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { webPage } from '../helpers/browserScreen.js';
import { eventually } from '../helpers/eventually.js';
import { button, field, longPress, needsChromium, phoneState, see, shown, startPhones } from '../helpers/phones.js';
import { signInByHand } from '../helpers/signIn.js';
import { startConvertingInro } from '../helpers/viewer.js';
import { addConnectedAdmin, furnish, startSystems } from '../helpers/wholeCompany.js';

// Every piece of work data in this story holds this word.
const SECRET = /Orchid/;

/** The names in every storage that the app has. A web page's cookies are the web view's, which a wipe erases. */
async function storedOn(page) {
  const inPage = await page.evaluate(async () => [
    ...Object.keys(sessionStorage),
    ...Object.keys(localStorage),
    ...(await indexedDB.databases()).map(({ name }) => name),
    ...(await caches.keys()),
    ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
  ]);
  return [...inPage, ...(await page.context().cookies(page.url())).map(({ name }) => name)].sort();
}

describe('what is left on the phone', needsChromium(), () => {
  let inro, phones, systems, person, ids, page;
  before(async () => {
    [inro, systems] = await Promise.all([startConvertingInro(), startSystems()]);
    phones = await startPhones(inro);
    person = await addConnectedAdmin(inro, systems, { copyPasteAllowed: true });
    ids = await furnish(inro, person, SECRET.source);
    systems.site.pages['/'] = '<title>Orchid wiki</title>Orchid handbook';
    page = await phones.open(person);
  });
  after(async () => {
    await phones?.stop();
    await inro?.stop();
    await systems?.stop();
  });

  const tap = (name) => page.getByRole('button', { name }).first().click();
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const goBack = () => button(page, 'Back').click();

  async function read(steps, detail) {
    await openTab('Home');
    for (const step of steps) await tap(step);
    await detail.waitFor();
    await goBack();
  }

  it('holds only the token and LocalPrefs after every place was used', async () => {
    const cacheable = [];
    page.on('response', (response) => {
      const mayBeCached = response.url().includes('/api/') && response.headers()['cache-control'] !== 'no-store';
      if (mayBeCached) cacheable.push(response.url());
    });
    const heading = (name) => page.getByRole('heading', { name });

    await read(['Mail', 'Orchid budget'], heading('Orchid budget'));
    await read(['Calendar', 'Orchid review'], heading('Orchid review'));
    await read(['Contacts', 'Orchid buyer'], heading('Orchid buyer'));
    await read(['Directory', 'Orchid unit', 'Orchid lead'], heading('Orchid lead'));
    await read(['Files', 'Orchid.png'], page.getByRole('img', { name: /Page 1/ }));
    await openTab('Browser');
    await tap('Orchid wiki');
    await webPage(page).getByText('Orchid handbook').waitFor();
    await goBack();

    await openTab('Chat');
    await tap('Orchid team');
    await field(page, 'Message').fill('Orchid draft');
    await longPress(shown(page, /^Orchid ships in May/));
    await button(page, 'Copy').click();
    await goBack();

    await openTab('Home');
    await tap('Settings');
    await tap('Gesture menu');
    await page.getByRole('radio', { name: 'Simple' }).click();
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
    await goBack();
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await field(page, 'Company code').waitFor();
    assert.doesNotMatch(await page.content(), SECRET);
    await eventually(() => assert.equal(page.frames().length, 1));
    assert.equal((await phoneState(page)).clipboard, '');
    assert.deepEqual(await storedOn(page), ['localPrefs']);

    for (const path of ['/mail', `/file/${ids.file}`, `/chat/${ids.room}`]) {
      await page.goto(path);
      await field(page, 'Company code').waitFor();
      assert.doesNotMatch(await page.content(), SECRET);
    }
    await signInByHand(page, person);
    await see(page, 'Orchid ships in May');
  });
});
