import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';
import { launchChromium } from '../../dev/chromium.js';
import { projectPath } from '../../dev/expo.js';
import { startApacheOpenId } from '../../dev/thirdParty/apacheOpenId.js';
import { dokuWikiPrograms, startDokuWiki } from '../../dev/thirdParty/dokuWiki.js';
import { domains } from '../../server/src/domains.js';
import { appsPolicy, selfSignedPem, signOn, signWindowOn } from '../helpers/companyApps.js';
import { startInro } from '../helpers/inro.js';
import { needsChromium } from '../helpers/phones.js';
import { needs } from '../helpers/programs.js';

const siteAt = (scheme, port) => ({
  name: 'app',
  host: `app.hinode.example:${port}`,
  origin: `${scheme}://app.hinode.example:${port}`,
});

describe('signing on to unmodified web apps', needsChromium(), () => {
  let inro, browser, company, person, page, issuer;
  before(async () => {
    inro = await startInro({ given: { domains } });
    browser = await launchChromium();
  });
  beforeEach(async () => {
    company = await inro.addCompany();
    person = await company.addPerson();
    issuer = `${inro.services.settings.publicUrl}/tenants/${company.tenant.code}`;
    page = await browser.newPage({ ignoreHTTPSErrors: true });
  });
  afterEach(() => page.close());
  after(async () => {
    await browser?.close();
    await inro?.stop();
  });

  const setCredentials = async (account) =>
    (await company.addAdmin()).put('/admin/connectors/app/credentials', account);

  it('opens DokuWiki by basic, whose media pop-up writes into the editor', needs(...dokuWikiPrograms), async (t) => {
    const account = { username: 'emi', password: 'a wiki password' };
    const media = { 'mark.png': await readFile(projectPath('mobile/assets/icon.png')) };
    const wiki = await startDokuWiki({ ...account, fullName: 'Emi of the wiki', media });
    t.after(wiki.stop);
    const site = siteAt('http', wiki.port);
    await company.setPolicy(appsPolicy([site, { signOn: 'basic' }]));
    await setCredentials({ userId: person.id, ...account });

    await signWindowOn(page, person, site, '/doku.php?id=start&do=edit');
    await page.getByText('Emi of the wiki').waitFor();
    await page.locator('#wiki__text').fill(`Our address is ${site.origin}/doku.php\n`);
    const [picker] = await Promise.all([
      page.waitForEvent('popup'),
      page.getByTitle('Add Images and other files').click(),
    ]);
    await picker.waitForLoadState('networkidle');
    const closed = picker.waitForEvent('close');
    await picker.getByText('mark.png', { exact: true }).click();
    // Later, because the window is gone before a click could report back.
    await picker.locator('#media__sendbtn').evaluate((insert) => void setTimeout(() => insert.click(), 100));
    await closed;
    await page.getByRole('button', { name: 'Save' }).click();

    await page.locator('img.media').evaluate((image) => image.decode());
    const saved = await readFile(`${wiki.folder}/pages/start.txt`, 'utf8');
    assert.ok(saved.includes(`${site.origin}/doku.php`) && saved.includes('{{:mark.png'), saved);
  });

  it('opens Apache mod_auth_openidc by jwt, for its own company alone', needs('apache2'), async (t) => {
    const apache = await startApacheOpenId(
      (port) => `
        OIDCOAuthServerMetadataURL ${issuer}/.well-known/openid-configuration
        OIDCOAuthRemoteUserClaim email
        <Location />
          AuthType oauth20
          Require claim aud:${siteAt('http', port).origin}
        </Location>`,
    );
    t.after(apache.stop);
    const site = siteAt('http', apache.port);
    const policy = appsPolicy([site, { signOn: 'jwt', header: 'Authorization' }]);
    await company.setPolicy(policy);

    await signWindowOn(page, person, site);
    await page.getByText(`Apache knows ${person.email}`).waitFor();

    const stranger = await (await inro.addCompany({ policy })).addPerson();
    assert.equal((await (await signOn(inro, stranger, site)).ask('/')).status, 401);
  });

  it('opens Apache mod_auth_openidc by oidc, loaded directly', needs('apache2'), async (t) => {
    const directives = (port) => `
      OIDCProviderMetadataURL ${issuer}/.well-known/openid-configuration
      OIDCClientID intranet
      OIDCClientSecret a-client-secret
      OIDCRedirectURI ${siteAt('https', port).origin}/callback
      OIDCScope "openid email"
      OIDCRemoteUserClaim email
      <Location />
        AuthType openid-connect
        Require valid-user
      </Location>`;
    const apache = await startApacheOpenId(directives, { pem: await selfSignedPem() });
    t.after(apache.stop);
    const site = siteAt('https', apache.port);
    await company.setPolicy(appsPolicy([site, { signOn: 'oidc', redirectUris: [`${site.origin}/callback`] }]));
    await setCredentials({ username: 'intranet', password: 'a-client-secret' });

    await signWindowOn(page, person, site);
    await page.getByText(`Apache knows ${person.email}`).waitFor();
    assert.equal(page.url(), `${site.origin}/`);
  });
});
