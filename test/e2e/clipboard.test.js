import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { eventually } from '../helpers/eventually.js';
import { startInro } from '../helpers/inro.js';
import {
  button,
  field,
  longPress,
  needsChromium,
  phoneState,
  see,
  setPhone,
  shown,
  startPhones,
} from '../helpers/phones.js';
import { openSocket } from '../helpers/socket.js';

const MESSAGE = 'The bid is 4.2 million';

// One phone goes through these in order, so each change of policy meets a screen that is already open.
describe('the clipboard', needsChromium(), () => {
  let inro, phones, company, page;
  before(async () => {
    inro = await startInro();
    phones = await startPhones(inro);
    company = await inro.addCompany({ policy: { copyPasteAllowed: false } });
    const person = await company.addPerson();
    const { body: room } = await person.post('/rooms', { title: 'Tender', memberIds: [] });
    const socket = await openSocket(inro, person);
    socket.send({ type: 'send', roomId: room.id, body: MESSAGE });
    await socket.next('message');
    page = await phones.open(person, { path: `/chat/${room.id}`, permissions: ['clipboard-read', 'clipboard-write'] });
  });
  after(async () => {
    await phones?.stop();
    await inro?.stop();
  });

  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const clipboardHolds = (text) => eventually(async () => assert.equal(await readClipboard(), text));

  it('acceptance check 3: copy disabled', async () => {
    await longPress(shown(page, MESSAGE));
    await see(page, 'Reply');
    assert.equal(await shown(page, 'Copy').count(), 0);
    assert.equal(await page.evaluate(() => String(getSelection())), '');
    await page.keyboard.press('Escape');
  });

  it("ignores the keyboard's shortcuts and its own copy key while copying is forbidden", async () => {
    await page.evaluate(() => navigator.clipboard.writeText('from outside'));
    await field(page, 'Message').fill('typed inside');
    for (const key of ['a', 'c', 'x', 'v']) await field(page, 'Message').press(`ControlOrMeta+${key}`);
    assert.equal(await field(page, 'Message').inputValue(), 'typed inside');
    assert.equal(await readClipboard(), 'from outside');

    await setPhone(page, { clipboard: 'typed inside' });
    assert.equal((await phoneState(page)).clipboard, '');
  });

  it('copies and pastes inside the app once allowed, with no Share', async () => {
    await field(page, 'Message').fill('');
    await longPress(shown(page, MESSAGE));
    await company.setPolicy({ copyPasteAllowed: true });
    await see(page, 'Copy');
    assert.equal(await shown(page, 'Share').count(), 0);
    await button(page, 'Copy').click();
    await clipboardHolds(MESSAGE);
    await field(page, 'Message').click();
    await page.keyboard.press('ControlOrMeta+v');
    assert.equal(await field(page, 'Message').inputValue(), MESSAGE);
  });

  it('is cleared, and the screen covered, on going to the background', async () => {
    await setPhone(page, { appState: 'background' });
    await clipboardHolds('');
    await page.getByTestId('cover').click();
    assert.equal((await phoneState(page)).screenGuarded, true);
  });
});
