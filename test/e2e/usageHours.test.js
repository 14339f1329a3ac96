import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setContractActive } from '../../server/src/tenants/index.js';
import { clockAt, monday, MONDAY_OFFICE_HOURS } from '../helpers/hours.js';
import { button, needsChromium, see, seeNo, setPhone, shown, setUpPhones } from '../helpers/phones.js';

const HOME = /Good \w+, /;

describe('usage hours and the contract', needsChromium(), () => {
  const { inro, phones } = setUpPhones();

  async function openAt(time, options) {
    inro.clock.moveTo(monday(time));
    const company = await inro.addCompany({ policy: MONDAY_OFFICE_HOURS });
    const person = await company.addPerson();
    return { company, person, page: await phones.open(person, { phone: clockAt(monday(time)), ...options }) };
  }

  it('acceptance check 4: usage hours', async () => {
    const { company, person, page } = await openAt('18:00');
    await see(page, 'outside usage hours');
    await see(page, 'on Monday 14 January at 09:00');
    await see(page, '09:00–18:00');
    assert.equal(await shown(page, 'Closed', { exact: true }).count(), 6);

    await setPhone(page, clockAt(monday('17:00')));
    await button(page, 'Retry').click();
    await see(page, 'Nothing has changed');
    await see(page, 'clock differs');
    await page.reload();
    await see(page, 'outside usage hours');

    await (await company.addAdmin()).put(`/admin/users/${person.id}/extra-time`, { until: monday('21:00') });
    await button(page, 'Retry').click();
    await see(page, 'Open until 21:00');
  });

  it("warns ten minutes ahead, and closes by the phone's clock alone", async () => {
    const { page } = await openAt('17:50');
    await see(page, 'Open until 18:00');
    await see(page, /Usage hours end in (9|10) minutes/);
    await setPhone(page, { online: false, ...clockAt(monday('17:59:59')) });
    await see(page, 'outside usage hours');
  });

  it("goes by the company's zone on a phone abroad, and follows the policy and contract live", async () => {
    const { company, page } = await openAt('09:30', { timezoneId: 'America/Los_Angeles' });
    await see(page, 'Open until 01:00');

    await see(page, 'Chat', { exact: true });
    const calendar = { id: 'diary', type: 'calendar', baseUrl: 'https://dav.hinode.example/' };
    await company.setPolicy({ features: { chat: false }, connectors: [calendar] });
    await seeNo(page, 'Chat', { exact: true });
    await see(page, 'Calendar', { exact: true });
    await company.setPolicy({ connectors: [{ ...calendar, enabled: false }] });
    await seeNo(page, 'Calendar', { exact: true });

    await setContractActive(inro.services, company.tenant.id, false);
    await see(page, 'contract is inactive');
    await setContractActive(inro.services, company.tenant.id, true);
    await button(page, 'Retry').click();
    await see(page, HOME);

    await company.setPolicy({ usageWindows: [{ weekday: 1, start: '09:00', end: '17:00' }] });
    await see(page, 'Open until 00:00');
    await company.setPolicy({ closedDates: ['2030-01-07'] });
    await see(page, 'on Sunday 13 January at 16:00');
  });

  it('opens by itself at opening time', async () => {
    const { page } = await openAt('09:00', { phone: clockAt(monday('08:55')) });
    await see(page, 'today at 09:00');
    await setPhone(page, clockAt(monday('08:59:58')));
    await see(page, 'Open until 18:00');
  });
});
