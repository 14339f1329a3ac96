import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { launchChromium } from '../../dev/chromium.js';
import { domains } from '../../server/src/domains.js';
import { answerWith, appsPolicy, signWindowOn, startSite } from '../helpers/companyApps.js';
import { eventually } from '../helpers/eventually.js';
import { startInro } from '../helpers/inro.js';
import { needsChromium } from '../helpers/phones.js';
import { CHILD_PAGE, PARENT_PAGE, popUpChecks } from '../helpers/popUpChecks.js';

const HTML = { 'content-type': 'text/html' };

describe('real Chromium windows', needsChromium(), () => {
  let inro, browser, portal, other, person, company;
  before(async () => {
    // The production domains, without what the preview adds to pages.
    inro = await startInro({ given: { domains } });
    browser = await launchChromium();
    other = await startSite('other', { '/child': CHILD_PAGE });
    portal = await startSite('portal', {
      '/': PARENT_PAGE(other.origin),
      '/child': CHILD_PAGE,
      '/frameset': '<html><head></head><frameset><frame src="/child"></frameset></html>',
      '/posted': async (req, res) =>
        res.writeHead(200, HTML).end(`<script>opener.postMessage('${await text(req)}')</script>`),
    });
    company = await inro.addCompany({ policy: appsPolicy([portal], [other]) });
    person = await company.addPerson();
  });
  after(async () => {
    await browser?.close();
    await Promise.all([inro, portal, other].map((started) => started?.stop()));
  });

  describe('keep pop-ups linked through the gateway', () => {
    let page;
    before(async () => {
      page = await (await browser.newContext()).newPage();
      await signWindowOn(page, person, portal);
    });
    after(() => page.context().close());

    for (const [name, check] of Object.entries(popUpChecks)) {
      it(name, { timeout: 60_000 }, async () => {
        assert.equal(await page.evaluate(check), true);
        await Promise.all(
          page
            .context()
            .pages()
            .slice(1)
            .map((child) => child.close()),
        );
      });
    }
  });

  it('obey the clipboard policy, even in an app with a strict CSP and hashed scripts', async () => {
    const page = await browser.newPage({ permissions: ['clipboard-read', 'clipboard-write'] });
    portal.pages['/app.js'] = answerWith({ 'content-type': 'text/javascript' }, `document.title = '${portal.origin}'`);
    portal.pages['/strict'] = answerWith(
      { ...HTML, 'content-security-policy': "default-src 'self'" },
      `<input value="secret"><input><script src="/app.js" integrity="sha256-${'A'.repeat(43)}="></script>`,
    );
    async function copyAndPaste() {
      const origin = await signWindowOn(page, person, portal, '/strict');
      assert.equal(await page.title(), origin);
      await page.locator('input').first().selectText();
      await page.keyboard.press('ControlOrMeta+C');
      await page.locator('input').last().press('ControlOrMeta+V');
      const read = await page.evaluate(() => navigator.clipboard.readText().catch(({ name }) => name));
      const pasted = await page.locator('input').last().inputValue();
      await page.goto('about:blank');
      return [pasted, read];
    }
    await company.setPolicy({ copyPasteAllowed: true });
    assert.deepEqual(await copyAndPaste(), ['secret', 'secret']);
    await company.setPolicy({ copyPasteAllowed: false });
    assert.deepEqual(await copyAndPaste(), ['', 'NotAllowedError']);
  });

  it('find none of eight ways through the fence’s rules', async (t) => {
    const [direct, offList] = await Promise.all(
      ['direct', 'elsewhere'].map((name) => startSite(name, {}, { secure: true })),
    );
    direct.pages['/away'] = answerWith({ location: offList.origin }, '', 302);
    let stopped = 0;
    const deadProxy = createServer((socket) =>
      socket
        .on('error', () => {})
        .once('data', (request) => {
          stopped += request.includes(offList.host);
          socket.destroy();
        }),
    );
    await once(deadProxy.listen(0, '127.0.0.1'), 'listening');

    await company.setPolicy({ browserAllowlist: [portal.host, direct.host] });
    const { reachable } = (await person.get('/browser/sites')).body;
    const fenced = await launchChromium({
      args: [
        `--proxy-server=127.0.0.1:${deadProxy.address().port}`,
        `--proxy-bypass-list=<-loopback>;${reachable.join(';')}`,
      ],
    });
    t.after(() => fenced.close().then(() => [direct.stop(), offList.stop(), deadProxy.close()]));
    const context = await fenced.newContext({ ignoreHTTPSErrors: true });

    const away = `'${offList.origin}'`;
    const add = (tag, fields) =>
      `document.body.appendChild(Object.assign(document.createElement('${tag}'), ${fields}))`;
    const ways = [
      `new Image().src = ${away}`,
      `fetch(${away}).catch(() => {})`,
      `new WebSocket(${away.replace('http', 'ws')})`,
      add('iframe', `{ src: ${away} }`),
      `${add('form', `{ action: ${away}, method: 'post' }`)}.submit()`,
      `location = ${away}`,
      `open(${away})`,
      `location = '/away'`,
    ];
    for (const way of ways) {
      const page = await context.newPage();
      await page.goto(direct.origin);
      stopped = 0;
      await page.evaluate(`void setTimeout(() => ${way})`);
      await eventually(() => assert.ok(stopped > 0, way));
      await Promise.all(context.pages().map((open) => open.close()));
    }
    assert.equal(offList.requests.length, 0);

    const page = await context.newPage();
    await signWindowOn(page, person, portal);
    await page.locator('#field').waitFor();
  });
});
