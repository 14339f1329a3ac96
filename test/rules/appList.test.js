import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { checkAppList } from '@inro/rules/appList.js';

const listed = (appListMode) => ({ appListMode, appPackages: ['com.one', 'com.two'] });
const phone = (installed, platform = 'android') => ({ platform, findInstalledApps: async () => installed });

describe('the app-list check', () => {
  it('names the installed apps of a blocklist, and no others', async () => {
    assert.equal(await checkAppList(listed('block'), phone([])), null);
    assert.deepEqual(await checkAppList(listed('block'), phone(['com.two', 'com.private'])), {
      finding: 'app_blocked',
      packages: ['com.two'],
    });
  });

  it('names the missing apps of an allowlist', async () => {
    assert.equal(await checkAppList(listed('allow'), phone(['com.one', 'com.two'])), null);
    assert.deepEqual(await checkAppList(listed('allow'), phone(['com.two'])), {
      finding: 'app_missing',
      packages: ['com.one'],
    });
  });

  it('fails when the phone will not tell, unless there is no list', async () => {
    const broken = { platform: 'android', findInstalledApps: () => Promise.reject(new Error('No module')) };
    for (const device of [phone(null), broken]) {
      assert.equal((await checkAppList(listed('block'), device)).finding, 'app_check_failed');
      assert.equal((await checkAppList(listed('allow'), device)).finding, 'app_check_failed');
      assert.equal(await checkAppList(listed('none'), device), null);
    }
  });

  it('is skipped on other platforms, which matters only for an allowlist', async () => {
    assert.equal(await checkAppList(listed('block'), phone(null, 'ios')), null);
    assert.equal((await checkAppList(listed('allow'), phone(null, 'ios'))).finding, 'app_check_skipped');
  });
});
