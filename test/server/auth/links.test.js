import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import withAppLinks from '../../../mobile/plugins/withAppLinks.cjs';
import { startInro } from '../../helpers/inro.js';

let inro;
before(async () => {
  inro = await startInro({ environment: { ANDROID_CERT_FINGERPRINTS: 'AA:01, BB:02', APPLE_APP_ID: 'TEAM.app.inro' } });
});
after(() => inro.stop());

describe('app links', () => {
  it('are granted to the app by both well-known files', async () => {
    const [{ target }] = (await inro.nobody.get('/.well-known/assetlinks.json')).body;
    assert.deepEqual([target.package_name, target.sha256_cert_fingerprints], ['app.inro', ['AA:01', 'BB:02']]);
    const { applinks } = (await inro.nobody.get('/.well-known/apple-app-site-association')).body;
    const components = [{ '/': '/chat/*' }, { '/': '/file/*' }, { '/': '/directory/*' }];
    assert.deepEqual(applinks.details, [{ appIDs: ['TEAM.app.inro'], components }]);
  });

  it("are claimed by the app for the server's host", () => {
    const { android, ios } = withAppLinks({ extra: { serverUrl: 'https://inro.example' } });
    const [{ autoVerify, data }] = android.intentFilters;
    assert.equal(autoVerify, true);
    assert.deepEqual(
      data.map(({ scheme, host, pathPrefix }) => `${scheme}://${host}${pathPrefix}`),
      ['https://inro.example/chat/', 'https://inro.example/file/', 'https://inro.example/directory/'],
    );
    assert.deepEqual(ios.associatedDomains, ['applinks:inro.example']);
  });

  it('show a plain page on a phone without the app, in which the id stays text', async () => {
    for (const kind of ['chat', 'file', 'directory']) {
      const page = String((await inro.nobody.get(`/${kind}/a%22%3E%3Cb`)).body);
      assert.ok(page.includes(`href="inro://${kind}/a%22%3E%3Cb">Open Inro<`));
    }
  });
});
