import { after, before, describe, it } from 'node:test';
import { startInro } from '../helpers/inro.js';
import { needsChromium, see, startPhones } from '../helpers/phones.js';
import { signInByHand } from '../helpers/signIn.js';

describe('signing in', needsChromium(), () => {
  let inro, phones;
  before(async () => {
    inro = await startInro();
    phones = await startPhones(inro);
  });
  after(async () => {
    await phones?.stop();
    await inro?.stop();
  });

  it('leads to Home', async () => {
    const company = await inro.addCompany();
    const page = await phones.open(null);
    await signInByHand(page, await company.addPerson('Emi Kondo'));
    await see(page, /Good \w+, Emi/);
  });
});
