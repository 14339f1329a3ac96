import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { setContractActive } from '../../server/src/tenants/index.js';
import { startInroWithOutbox } from '../helpers/outbox.js';
import { button, field, needsChromium, see, startPhones } from '../helpers/phones.js';
import { enterCompanyCode, signInByHand } from '../helpers/signIn.js';
import { startSingleSignOn } from '../helpers/singleSignOn.js';

const HOME = /Good \w+, Emi/;

describe('signing in', needsChromium(), () => {
  let inro, phones;
  before(async () => {
    inro = await startInroWithOutbox();
    phones = await startPhones(inro);
  });
  afterEach(() => phones.closeAll());
  after(async () => {
    await phones?.stop();
    await inro?.stop();
  });

  it('says what is wrong at each step, and asks for a code where the policy does', async () => {
    const company = await inro.addCompany({ policy: { signInCodeRequired: true } });
    const emi = await company.addPerson('Emi Kondo', { mobile: '090-1234-5678' });
    const page = await phones.open(null);
    await enterCompanyCode(page, 'nobody');
    await see(page, 'No company has this code.');

    await setContractActive(inro.services, company.tenant.id, false);
    await signInByHand(page, emi);
    await see(page, 'contract is inactive');
    await setContractActive(inro.services, company.tenant.id, true);
    await button(page, 'Retry').click();

    await signInByHand(page, { ...emi, tenantCode: ` ${emi.tenantCode.toLowerCase()} `, password: 'wrong' });
    await see(page, 'The company code, email or password is wrong.');
    await field(page, 'Password').fill(emi.password);
    await page.keyboard.press('Enter');
    await field(page, 'Code').fill((await inro.nextMessage(emi.mobile)).code);
    await button(page, 'Sign in').click();
    await see(page, HOME);
  });

  it('activates an account by its invitation, and resets a forgotten password by a new code', async () => {
    const company = await inro.addCompany();
    const emi = { email: 'emi@hinode.example', displayName: 'Emi Kondo' };
    const admin = await company.addAdmin();
    const { id } = (await admin.post('/admin/users', emi)).body;
    const page = await phones.open(null);

    for (const [choice, password] of [
      ['I already have a code', 'my first password'],
      ['Send me a code', 'my second password'],
    ]) {
      await enterCompanyCode(page, company.tenant.code);
      await field(page, 'Email').fill(emi.email);
      await button(page, 'First time, or forgot your password?').click();
      await button(page, choice).click();
      await field(page, 'Code').fill((await inro.nextMessage(emi.email)).code);
      await field(page, 'New password').fill(password);
      await button(page, 'Set password and sign in').click();
      await see(page, HOME);
      assert.equal((await inro.nobody.post('/auth/login', { ...admin, ...emi, password })).status, 200);

      await admin.delete(`/admin/users/${id}/sessions`);
      await see(page, 'Your session has ended.');
    }
  });

  it('goes through the identity provider where only single sign-on is allowed', async (t) => {
    const company = await inro.addCompany({ policy: { signInMethods: ['sso'] } });
    const emi = await company.addPerson('Emi Kondo');
    const provider = await startSingleSignOn(inro, [company]);
    t.after(provider.stop);
    const page = await phones.open(null);
    await enterCompanyCode(page, emi.tenantCode);

    async function signOnAs({ email, password }) {
      const [popUp] = await Promise.all([
        page.context().waitForEvent('page'),
        button(page, 'Continue with single sign-on').click(),
      ]);
      await popUp.getByLabel('Work email').fill(email);
      await popUp.getByLabel('Work password').fill(password);
      await Promise.all([popUp.waitForEvent('close'), button(popUp, 'Log in').click({ noWaitAfter: true })]);
    }

    await signOnAs(provider.enrol('stranger@hinode.example'));
    await see(page, 'did not lead to an account');
    assert.equal(await field(page, 'Password').count(), 0);
    await signOnAs(provider.enrol(emi.email));
    await see(page, HOME);
  });
});
