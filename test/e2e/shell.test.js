import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR } from '../../rules/limits.js';
import { setContractActive } from '../../server/src/tenants/index.js';
import { addDirectory } from '../helpers/directory.js';
import { eventually } from '../helpers/eventually.js';
import { button, needsChromium, see, seeNo, setPhone, setUpPhones } from '../helpers/phones.js';
import { signInByHand } from '../helpers/signIn.js';
import { upload } from '../helpers/viewer.js';

const HOME = /Good \w+, Emi/;
const MENU_HINT = 'Slide to a place';

const menuItem = (page, name) => page.getByRole('menuitem', { name });
const namesOf = (controls) => controls.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
const tapLink = (page, path) => setPhone(page, { tappedLink: { url: `inro:/${path}` } });

const menuHasSpread = (page) =>
  page.waitForFunction(() => document.querySelector('[role=menu] > :last-child')?.style.opacity === '1');

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** One touch: down on the menu's button or handle, over each of `stops`, and up. */
async function slide(page, ...stops) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  let finger = await middleOf(button(page, 'Gesture menu'));

  async function glideTo({ x, y }) {
    for (let step = 0; step < 6; step++) {
      finger = { x: finger.x + (x - finger.x) / 2, y: finger.y + (y - finger.y) / 2 };
      await touch('touchMove', finger);
    }
  }

  await touch('touchStart', finger);
  await glideTo({ x: finger.x - 30, y: finger.y - 30 });
  for (const stop of stops) {
    await menuHasSpread(page);
    await glideTo(await middleOf(stop));
  }
  await touch('touchEnd');
  await seeNo(page, MENU_HINT);
}

describe('getting around', needsChromium(), () => {
  const { inro, phones } = setUpPhones();

  it('the gesture menu takes slides and taps, full and simple, from the bar and from the edge', async () => {
    const connectors = [{ id: 'files', type: 'storage', baseUrl: 'https://files.example' }];
    const company = await inro.addCompany({ policy: { connectors } });
    const page = await phones.open(await company.addPerson('Emi Kondo'));
    await slide(page, menuItem(page, 'Chat'), button(page, 'Close'));
    await page.getByRole('heading', { name: HOME }).waitFor();

    await button(page, 'Gesture menu').tap();
    const fullSize = (await menuItem(page, 'Chat').boundingBox()).height;
    assert.deepEqual(await namesOf(menuItem(page)), ['Chat', 'Browser', 'Directory', 'Files', 'Settings']);
    assert.equal(await page.getByRole('tab').count(), 0);
    await page.keyboard.press('Escape');

    await slide(page, menuItem(page, 'Chat'), menuItem(page, 'Settings'));
    await page.getByRole('button', { name: 'Gesture menu Full' }).click();
    await page.getByRole('radio', { name: 'Simple' }).click();
    await button(page, 'About Inro').click();
    await see(page, 'App version');
    assert.equal(await page.getByRole('heading', { name: 'Settings' }).count(), 0);
    const handle = await button(page, 'Gesture menu').boundingBox();
    const row = await page.getByText('App version').locator('../..').boundingBox();
    assert.ok(handle.x >= row.x + row.width, 'the handle is clear of the cards');

    await slide(page, menuItem(page, 'Chat'));
    await page.getByRole('tab', { name: 'Chat', selected: true }).waitFor();
    await slide(page, menuItem(page, 'Directory'));
    await page.getByRole('tab', { name: 'Directory', selected: true }).waitFor();
    await button(page, 'Gesture menu').tap();
    assert.ok((await menuItem(page, 'Chat').boundingBox()).height > fullSize);
    assert.equal(await menuItem(page).count(), 4);
    await menuItem(page, 'Chat').tap();
    await page.getByRole('tab', { name: 'Chat', selected: true }).waitFor();
  });

  it('a link waits through Sign-in, the lock and Blocked, and shows only what one may see', async () => {
    const company = await addDirectory(inro);
    const [emi, ken, aya] = await Promise.all(['Emi Kondo', 'Ken', 'Aya'].map((name) => company.addPerson(name)));
    const linkTo = async (title, ...members) =>
      `/chat/${(await ken.post('/rooms', { title, memberIds: members.map(({ id }) => id) })).body.id}`;
    const [launch, budget] = [await linkTo('Spring launch', emi, aya), await linkTo('Budget', emi, aya)];

    const page = await phones.open(null, { path: launch, phone: { screenLock: 'refuses' } });
    await see(page, 'Sign in to open your link.');
    await signInByHand(page, emi);
    await see(page, 'Spring launch');
    await button(page, 'Back').click();
    await see(page, HOME);

    await setPhone(page, { appState: 'background' });
    await setPhone(page, { clockOffsetMs: HOUR });
    await tapLink(page, budget);
    await setPhone(page, { appState: 'active' });
    await see(page, 'Inro is locked');
    await setPhone(page, { screenLock: 'accepts' });
    await button(page, 'Unlock').click();
    await see(page, 'Budget');

    await tapLink(page, `/directory/${(await company.personNamed('Zoë')).id}`);
    await see(page, 'zoe@hinode.example');
    await tapLink(page, `/file/${(await upload(emi, 'Minutes.txt', 'Agreed.')).body.id}`);
    await see(page, 'Minutes.txt');

    await tapLink(page, await linkTo('Redundancies', aya));
    await see(page, 'Not found');
    assert.doesNotMatch(await page.content(), /Redundancies/);

    await setContractActive(inro.services, company.tenant.id, false);
    await see(page, 'contract is inactive');
    await tapLink(page, launch);
    await setContractActive(inro.services, company.tenant.id, true);
    await button(page, 'Retry').click();
    await see(page, 'Spring launch');

    await company.setPolicy({ features: { chat: false } });
    await see(page, 'Chat is not available');
    assert.doesNotMatch(await page.content(), /Spring launch/);
    await button(page, 'Go to Home').click();
    const tabs = ['Home', 'Directory', 'Settings', 'Browser'];
    await eventually(async () => assert.deepEqual(await namesOf(page.getByRole('tab')), tabs));
    await tapLink(page, budget);
    await see(page, 'Chat is not available');

    await setContractActive(inro.services, company.tenant.id, false);
    await button(page, 'Sign out').click();
    await see(page, 'Company code');
    await seeNo(page, 'Sign in to open your link.');
  });
});
