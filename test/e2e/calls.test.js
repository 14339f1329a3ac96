import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE } from '@inro/rules/limits.js';
import { addDirectory } from '../helpers/directory.js';
import { button, needsChromium, phoneState, see, seeNo, setPhone, setUpPhones } from '../helpers/phones.js';

const KEN = '+81312345678';
const STRANGER = '+81399990000';

const ring = async (page, number) => (await page.evaluate((from) => window.phone.ring(from), number)).outcome;
const overlay = (page) => page.getByRole('alertdialog', { name: 'Incoming call' });

describe('incoming calls', needsChromium(), () => {
  const { inro, phones } = setUpPhones();

  it('acceptance check 7: caller ID', async () => {
    const page = await phones.open((await addDirectory(inro)).employee);
    await see(page, /Good \w+, Emi/);
    assert.equal(await ring(page, KEN), 'rang');
    assert.match(await overlay(page).innerText(), /Ken Mori\s+Hinode Trading\s+Sales West\s+03-1234-5678/);
    assert.deepEqual((await phoneState(page)).callLog, [{ number: KEN, outcome: 'rang' }]);
    const kept = await page.evaluate(() => JSON.stringify([window.name, localStorage, sessionStorage]));
    assert.doesNotMatch(kept, /Mori|Hinode Trading/);

    await setPhone(page, { appState: 'background' });
    await setPhone(page, { clockOffsetMs: 16 * MINUTE });
    await setPhone(page, { appState: 'active' });
    await seeNo(page, /Good \w+, Emi/);
    await ring(page, '0312345600');
    await overlay(page).getByText('Shared by 2 people').waitFor();
  });

  it('acceptance check 8: unknown-call blocking', async () => {
    const { employee } = await addDirectory(inro, { policy: { blockUnknownCalls: true } });
    const phone = { callPermissions: { screening: false, overlay: true, callLog: false } };
    const page = await phones.open(employee, { path: '/settings', phone });
    await see(page, 'permission needed');
    await button(page, 'Allow Caller ID').click();
    await button(page, 'Allow Phone and call log').click();
    await seeNo(page, 'permission needed');
    assert.ok(await page.getByRole('switch', { name: 'Block unknown callers' }).isChecked());

    assert.equal(await ring(page, STRANGER), 'rejected');
    assert.equal(await ring(page, null), 'rejected');
    assert.equal(await overlay(page).count(), 0);
    assert.equal(await ring(page, KEN), 'rang');
    await overlay(page).click();

    await page.getByRole('button', { name: /^Pause blocking/ }).click();
    await page.getByRole('radio', { name: 'For 30 minutes' }).click();
    await see(page, /^Paused/);
    assert.equal(await ring(page, STRANGER), 'rang');
    await page.getByRole('button', { name: /^Resume blocking now/ }).click();
    await seeNo(page, /^Paused/);
    assert.equal(await ring(page, STRANGER), 'rejected');
  });

  it('has no call features on other platforms', async () => {
    const { employee } = await addDirectory(inro, { staff: null, policy: { blockUnknownCalls: true } });
    const page = await phones.open(employee, { path: '/settings', phone: { platform: 'ios' } });
    await see(page, 'Directory filter');
    await seeNo(page, 'Block unknown callers');
  });
});
