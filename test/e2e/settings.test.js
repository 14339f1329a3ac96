import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { startInro } from '../helpers/inro.js';
import { button, field, needsChromium, see, seeNo, shown, startPhones } from '../helpers/phones.js';
import { signInByHand } from '../helpers/signIn.js';

const row = (page, name) => page.getByRole('button', { name });

describe('Settings', needsChromium(), () => {
  let inro, phones, company;
  before(async () => {
    inro = await startInro();
    phones = await startPhones(inro);
    company = await inro.addCompany();
  });
  afterEach(() => phones.closeAll());
  after(async () => {
    await phones?.stop();
    await inro?.stop();
  });

  it('revokes a lost phone, which wipes itself untouched', async () => {
    const [emi, ken] = [await company.addPerson(), await company.addPerson('Ken Mori')];
    await emi.post('/rooms', { title: 'Merger plans', memberIds: [ken.id] });
    const [lost, spare] = await Promise.all([phones.open(emi, { path: '/chat' }), phones.open(null)]);
    await see(lost, 'Merger plans');

    await signInByHand(spare, emi);
    for (const name of ['Settings', 'My devices', 'Sign out Unnamed device', 'Sign out'])
      await button(spare, name).click();
    await seeNo(spare, 'Unnamed device');
    await see(spare, 'This device');

    await see(lost, 'Your session has ended.');
    assert.doesNotMatch(await lost.content(), /Merger plans/);
    assert.equal(await lost.evaluate(() => sessionStorage.getItem('token')), null);
  });

  it('changes the password, and keeps theme and language off the phone', async () => {
    const emi = await company.addPerson();
    const page = await phones.open(emi, { path: '/settings' });
    await row(page, emi.displayName).click();
    await button(page, 'Change password').click();
    await field(page, 'New password').fill('a new pass phrase');
    for (const [current, answer] of [
      ['wrong', 'The current password is wrong.'],
      [emi.password, 'Password changed'],
    ]) {
      await field(page, 'Current password').fill(current);
      await button(page, 'Save').click();
      await see(page, answer);
    }
    assert.equal((await inro.nobody.post('/auth/login', { ...emi, password: 'a new pass phrase' })).status, 200);

    await button(page, 'Back').click();
    for (const [setting, choice] of Object.entries({ Theme: 'Dark', Language: '日本語' })) {
      await row(page, setting).click();
      await page.getByRole('radio', { name: choice }).click();
      await row(page, choice).waitFor();
    }
    assert.doesNotMatch(await page.evaluate(() => JSON.stringify(sessionStorage)), /theme|language/);
    await page.reload();
    assert.equal(await shown(page, 'テーマ').evaluate((text) => getComputedStyle(text).color), 'rgb(241, 246, 252)');
  });
});
