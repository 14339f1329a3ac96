import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE } from '@inro/rules/limits.js';
import { awayAndBack } from '../helpers/background.js';
import { eventually } from '../helpers/eventually.js';
import { button, field, needsChromium, see, seeNo, setPhone, setUpPhones } from '../helpers/phones.js';

describe('an app left alone or cut off', needsChromium(), () => {
  const { inro, phones } = setUpPhones();

  async function openConversation() {
    const person = await (await inro.addCompany()).addPerson();
    const { body: room } = await person.post('/rooms', { title: 'Merger talks', memberIds: [] });
    const page = await phones.open(person, { path: `/chat/${room.id}` });
    await see(page, 'Merger talks');
    await see(page, 'No messages yet');
    return { person, page };
  }

  it('locks after the idle time, through a restart, until the screen lock recognises its owner', async () => {
    const { person, page } = await openConversation();
    await awayAndBack(page, { clockOffsetMs: 16 * MINUTE, screenLock: 'refuses' });
    await button(page, 'Unlock').click();
    assert.doesNotMatch(await page.content(), /Merger talks/);
    await eventually(async () => assert.ok((await person.get('/policy')).body.idleMs > 15 * MINUTE));
    await page.reload();
    await see(page, 'Inro is locked');
    await setPhone(page, { screenLock: 'accepts' });
    await button(page, 'Unlock').click();
    await see(page, /Good \w+, /);

    await awayAndBack(page, { clockOffsetMs: 32 * MINUTE, screenLock: 'none' });
    await button(page, 'Sign in again').click();
    await see(page, /Company code/);
  });

  it('is read-only while offline, and signs out after 30 minutes of it', async () => {
    const { page } = await openConversation();
    await field(page, 'Message').fill('Still there?');
    await setPhone(page, { online: false });
    await see(page, 'You are offline');
    await see(page, 'Merger talks');
    assert.equal(await button(page, 'Send').isDisabled(), true);
    await setPhone(page, { online: true });
    await seeNo(page, 'You are offline');
    await button(page, 'Send').click();
    await seeNo(page, 'No messages yet');

    await setPhone(page, { online: false });
    await page.reload();
    await see(page, 'Inro cannot open yet');
    await setPhone(page, { clockOffsetMs: 31 * MINUTE });
    await see(page, 'offline for more than 30 minutes');
  });

  it('offers Retry when the server fails at start', async () => {
    const { page } = await openConversation();
    await page.route('**/api/policy', (route) => route.fulfill({ status: 500, json: { code: 'internal' } }));
    await page.reload();
    await see(page, 'Something went wrong on the server');
    await page.unrouteAll();
    await button(page, 'Retry').click();
    await see(page, 'Merger talks');
  });
});
