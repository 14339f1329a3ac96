import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { awayAndBack } from '../helpers/background.js';
import { eventually } from '../helpers/eventually.js';
import { button, needsChromium, see, setPhone, shown, setUpPhones } from '../helpers/phones.js';
import { signInByHand } from '../helpers/signIn.js';

const HOME = /Good \w+, /;

describe('the app list', needsChromium(), () => {
  const { inro, phones } = setUpPhones();

  it('acceptance check 1: blocklist logout', async () => {
    const company = await inro.addCompany({
      policy: { appListMode: 'block', appPackages: ['com.example.recorder', 'com.example.absent'] },
    });
    const [person, admin] = await Promise.all([company.addPerson(), company.addAdmin()]);
    await person.post('/auth/logout');
    const page = await phones.open(null, { phone: { installedApps: ['com.example.recorder'] } });
    await signInByHand(page, person);
    await see(page, 'com.example.recorder is blocked');
    assert.equal(await shown(page, 'com.example.absent').count(), 0);
    assert.equal(await page.evaluate(() => sessionStorage.getItem('token')), null);
    await eventually(async () =>
      assert.deepEqual((await admin.get(`/admin/users/${person.id}/sessions`)).body.items, []),
    );

    await button(page, 'Retry').click();
    await see(page, 'Nothing has changed');
    await setPhone(page, { installedApps: [] });
    await button(page, 'Retry').click();
    await see(page, /Company code/);
  });

  it('acceptance check 2: allowlist logout', async () => {
    const company = await inro.addCompany({ policy: { appListMode: 'allow', appPackages: ['com.example.guard'] } });
    const page = await phones.open(null);
    await signInByHand(page, await company.addPerson());
    await see(page, 'com.example.guard is required');
  });

  it('is checked on return to the foreground, and fails without the permission', async () => {
    const company = await inro.addCompany({ policy: { appListMode: 'block', appPackages: ['com.example.recorder'] } });
    const page = await phones.open(await company.addPerson());
    await see(page, HOME);
    await awayAndBack(page, { appListPermission: false, online: false });
    await see(page, 'Your apps could not be checked');
  });

  it('applies a new list to open apps, and tells the administrator of failures and skips', async () => {
    const company = await inro.addCompany();
    const [employee, admin] = await Promise.all([
      phones.open(await company.addPerson('Emi Kondo'), { path: '/settings/policy' }),
      phones.open(await company.addAdmin(), { path: '/settings/policy', phone: { platform: 'ios' } }),
    ]);
    await see(admin, 'Nothing to report');
    await see(employee, 'Privacy');
    assert.equal(await shown(employee, 'Admin Policy').count(), 0);

    await company.setPolicy({ appListMode: 'allow', appPackages: ['com.example.guard'] });
    await see(employee, 'com.example.guard is required');
    await see(admin, 'Version 2');
    await see(admin, 'Required: com.example.guard');
    await eventually(async () => {
      await button(admin, 'Refresh').click();
      assert.equal(await shown(admin, /was skipped|Signed out for a missing app: com\.example\.guard/).count(), 2);
    });
  });
});
