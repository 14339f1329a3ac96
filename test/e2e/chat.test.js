import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import sharp from 'sharp';
import { addChatters, addGroup, bodiesOf, fetchAll, NO_RATE_LIMIT, numbered, sayAll } from '../helpers/chat.js';
import { eventually } from '../helpers/eventually.js';
import { startInro } from '../helpers/inro.js';
import { button, field, longPress, needsChromium, see, seeNo, setPhone, startPhones } from '../helpers/phones.js';

const bubble = (page, hasText) => page.getByRole('article').filter({ hasText });
const row = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) });

async function write(page, text, action = 'Send') {
  await field(page, 'Message').fill(text);
  await button(page, action).click();
}

/** Long-presses a message, and gives which of Edit and Delete the menu offers. */
async function openMenu(page, message) {
  await longPress(message);
  await button(page, 'Reply').waitFor();
  return { edit: await button(page, 'Edit').isVisible(), delete: await button(page, 'Delete').isVisible() };
}

/** The list draws some messages beyond its edges, so being in the page is not enough. */
const assertOnScreen = (page, message) =>
  eventually(async () => {
    const [list, box] = [await page.getByRole('log').boundingBox(), await message.boundingBox()];
    assert.ok(box.y >= list.y - 1 && box.y + box.height <= list.y + list.height + 1);
  });

describe('chat', needsChromium(), () => {
  let inro, phones;
  before(async () => {
    inro = await startInro(NO_RATE_LIMIT);
    phones = await startPhones(inro);
  });
  afterEach(() => phones.closeAll());
  after(async () => {
    await phones?.stop();
    await inro?.stop();
  });

  it('acceptance check 9: chat edit rules', async () => {
    const { emi, taro, room } = await addChatters(inro);
    await taro.say(room, 'When do we meet?');
    const page = await phones.open(emi, { path: `/chat/${room.id}` });
    assert.deepEqual(await openMenu(page, bubble(page, 'When do we meet?')), { edit: false, delete: false });
    await page.getByRole('checkbox', { name: 'Like' }).click();
    await page.getByRole('checkbox', { name: 'Like 1', checked: true }).waitFor();

    await write(page, 'At ten');
    await bubble(page, 'At ten').getByLabel('Sent').waitFor();
    assert.deepEqual(await openMenu(page, bubble(page, 'At ten')), { edit: true, delete: true });
    await button(page, 'Edit').click();
    await field(page, 'Message').fill('😀'.repeat(4001));
    await see(page, '1 character too many');
    assert.ok(await button(page, 'Save').isDisabled());
    await write(page, 'At eleven', 'Save');
    await bubble(page, 'At eleven').getByText('edited').waitFor();

    const png = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } }).png();
    await button(page, 'Attach').click();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      row(page, 'Upload from this phone').click(),
    ]);
    await chooser.setFiles({ name: 'Shelf.png', mimeType: 'image/png', buffer: await png.toBuffer() });
    await button(page, 'Remove Shelf.png').waitFor();
    await write(page, 'The shelf');
    await bubble(page, 'The shelf').getByLabel('Sent').waitFor();
    assert.equal((await fetchAll(taro, `/rooms/${room.id}/messages`))[0].kind, 'inlineImage');
    assert.deepEqual(await openMenu(page, bubble(page, 'The shelf')), { edit: false, delete: true });
    await button(page, 'Delete').click();
    await button(page, 'Delete for everyone').click();
    await see(page, 'Message deleted');
    await seeNo(page, 'The shelf');
  });

  it('keeps a draft, sends nothing on Enter or offline, and catches up afterwards', async () => {
    const { emi, taro, room } = await addChatters(inro);
    const [doomed, corrected] = await sayAll(taro, room, ['The code is 4417', 'Lunch at one']);
    const page = await phones.open(emi, { path: `/chat/${room.id}` });
    await field(page, 'Message').focus();
    const inputMethod = await page.context().newCDPSession(page);
    await inputMethod.send('Input.imeSetComposition', { text: 'みつもり', selectionStart: 4, selectionEnd: 4 });
    await inputMethod.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
    await inputMethod.send('Input.insertText', { text: '見積' });
    await page.keyboard.press('Enter');
    await eventually(async () => assert.equal((await emi.get(`/rooms/${room.id}`)).body.draft, '見積\n'));
    await page.reload();
    assert.equal(await field(page, 'Message').inputValue(), '見積\n');

    await setPhone(page, { online: false });
    await page.getByRole('button', { name: 'Send', disabled: true }).waitFor();
    await taro.ask({ type: 'delete', messageId: doomed.id });
    await taro.ask({ type: 'edit', messageId: corrected.id, body: 'Lunch at two' });
    await taro.say(room, 'Are you there?');
    await see(page, 'The code is 4417');
    await setPhone(page, { online: true });
    await Promise.all([see(page, 'Lunch at two'), see(page, 'Are you there?'), seeNo(page, 'The code is 4417')]);

    await button(page, 'Send').click();
    await taro.next('message', ({ message }) => message.senderId === emi.id);
    assert.deepEqual(bodiesOf(await fetchAll(taro, '/messages?q=見積')), ['見積']);
    taro.send({ type: 'read', roomId: room.id });
    await bubble(page, '見積').getByLabel('Read').waitFor();
  });

  it('opens a long room at its first unread message, pages back, and jumps to a quote', async () => {
    const { emi, taro, room } = await addChatters(inro);
    const [first] = await sayAll(taro, room, ['Opening remark', ...numbered(150)]);
    await taro.say(room, 'About that', { replyTo: first.id });
    await emi.ask({ type: 'read', roomId: room.id, position: 76 });
    const page = await phones.open(emi, { path: `/chat/${room.id}` });
    await page.waitForResponse(/before=67/);
    await page.getByRole('progressbar').waitFor({ state: 'detached' });
    await assertOnScreen(page, page.getByText('76 unread', { exact: true }));

    await button(page, 'Jump to latest').click();
    await assertOnScreen(page, bubble(page, 'About that'));
    await emi.next('unread', ({ count }) => count === 0);
    await bubble(page, 'About that').getByRole('button').click();
    await seeNo(page, 'About that');
    await assertOnScreen(page, bubble(page, 'Opening remark'));

    await button(page, 'Search this chat').click();
    await field(page, 'Search messages').fill('line 88');
    await row(page, 'Taro Imai.*Line 88').click();
    await assertOnScreen(page, bubble(page, 'Line 88'));
    await page.getByRole('log').hover();
    await eventually(async () => {
      await page.mouse.wheel(0, -400);
      assert.ok(await bubble(page, 'Opening remark').isVisible());
    });
  });

  it('announces other rooms, and makes, changes and leaves a group', async () => {
    const { emi, taro, nao } = await addChatters(inro);
    const page = await phones.open(emi, { path: '/chat' });
    await button(page, 'New chat').click();
    await button(page, 'New group').click();
    await field(page, 'Group name').fill('Tender team');
    await page.getByRole('checkbox', { name: 'Taro Imai' }).click();
    await button(page, 'Create group').click();
    await write(page, 'Welcome');
    await taro.next('message');

    const finance = await addGroup(nao, [emi], 'Finance');
    await nao.say(finance, 'Receipts by Friday');
    await page.getByRole('alert').getByText('Nao: Receipts by Friday').click();
    await bubble(page, 'Receipts by Friday').waitFor();
    await nao.delete(`/rooms/${finance.id}/members/${emi.id}`);
    await Promise.all([see(page, 'Not found'), seeNo(page, 'Receipts by Friday')]);
    await button(page, 'Back').click();

    for (const name of ['More', 'Members', 'Add people']) await button(page, name).click();
    await page.getByRole('checkbox', { name: 'Nao Hara' }).click();
    await button(page, 'Add to group').click();
    await row(page, 'Nao Hara').waitFor();
    await row(page, 'Taro Imai').click();
    await button(page, 'Remove from group').click();
    await row(page, 'Taro Imai').waitFor({ state: 'detached' });
    for (const name of ['Back', 'More', 'Leave group']) await button(page, name).click();
    await see(page, 'Leave Tender team?');
    await button(page, 'Leave group').click();
    await row(page, 'Sales East').waitFor();
    await seeNo(page, 'Tender team');

    await sayAll(nao, await addGroup(nao, [emi], ''), numbered(2));
    await row(page, 'Nao Hara.* 2 unread').waitFor();
    await field(page, 'Chat, 2 unread').first().waitFor();
  });
});
