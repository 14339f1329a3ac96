import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { createOriginSwap } from '../../../server/src/browser/gateway/originSwap.js';
import { rewritingStep } from '../../../server/src/browser/gateway/rewrite.js';
import { answerWith, signOn } from '../../helpers/companyApps.js';
import { setUpGateway } from './setUp.js';

const HTML = { 'content-type': 'text/html' };

describe('swapping origins', () => {
  const toGateway = createOriginSwap([['http://crm.example', 'https://a1.web.example']]);

  it('finds every spelling of an address, and nothing that only looks like one', () => {
    const swapped = {
      'HTTP://CRM.example:80/a': 'https://a1.web.example/a',
      'url(//crm.example/a.png)': 'url(//a1.web.example/a.png)',
      '"http:\\/\\/crm.example\\/a"': '"https:\\/\\/a1.web.example\\/a"',
      '"http:\\u002F\\u002Fcrm.example\\u002Fa"': '"https:\\u002F\\u002Fa1.web.example\\u002Fa"',
      'http:&#x2F;&#x2F;crm.example&#x2F;a': 'https:&#x2F;&#x2F;a1.web.example&#x2F;a',
      'http&#x3a;&#x2f;&#x2f;crm.example&#x3a;80': 'https&#x3A;&#x2F;&#x2F;a1.web.example',
      'ws://crm.example/live': 'wss://a1.web.example/live',
      'See https://crm.example.': 'See https://a1.web.example.',
    };
    for (const [written, expected] of Object.entries(swapped)) assert.equal(toGateway(written), expected);
    const kept =
      'crm.example me@crm.example http://crm.example.org http://crm.example:81 http://mycrm.example http://crm.example@x ?to=http%3A%2F%2Fcrm.example';
    assert.equal(toGateway(kept), kept);
  });

  it('gives the same page wherever the network cuts it', async () => {
    const page =
      '\xef\xbb\xbf<!-- a > b --><!DOCTYPE html><html lang="ja"><head><script src="/a.js" integrity="sha256-x"></script><a href="http://crm.example:80/a">http://crm.example.org</a>';
    const expected = page
      .replace('<head>', '<head><script>guard()</script>')
      .replace(' integrity="sha256-x"', '')
      .replace('http://crm.example:80', 'https://a1.web.example');
    async function survives(cuts) {
      const edges = [0, ...cuts.sort((one, other) => one - other), page.length];
      const chunks = edges.slice(1).map((end, index) => Buffer.from(page.slice(edges[index], end), 'latin1'));
      const step = rewritingStep({ toGateway }, { isHtml: true, scripts: ['guard()'] });
      assert.equal((await buffer(Readable.from(chunks).pipe(step.stream()))).toString('latin1'), expected);
    }
    await fc.assert(fc.asyncProperty(fc.array(fc.nat(page.length), { maxLength: 40, size: 'max' }), survives), {
      seed: 5,
      numRuns: 300,
    });
  });
});

describe('pages through the gateway', () => {
  const world = setUpGateway();
  const enter = (policy = { copyPasteAllowed: true }) => world.enter({ signOn: 'none' }, { policy });

  it('keep Shift_JIS intact, link to each other, and survive compression', async () => {
    const { crm, wiki, inro } = world;
    const { ask, person } = await enter();
    const japanese = Buffer.from('975c92e8955c', 'hex');
    const linkTo = ({ origin }) => Buffer.concat([Buffer.from(`<a href="${origin}/a">`), japanese]);
    const expected = linkTo(await signOn(inro, person, wiki));
    for (const [encoding, encode] of [
      ['identity', Buffer.from],
      ['gzip', gzipSync],
      ['br', brotliCompressSync],
    ]) {
      crm.pages['/'] = answerWith(
        { ...HTML, 'content-encoding': encoding, 'cache-control': 'max-age=60' },
        encode(linkTo(wiki)),
      );
      assert.deepEqual((await ask('/')).bytes, expected);
      const { bytes, headers } = await ask('/', { headers: { 'accept-encoding': 'gzip, br;q=0' } });
      assert.deepEqual([gunzipSync(bytes), headers['cache-control']], [expected, 'no-store']);
    }

    crm.pages['/'] = answerWith({ ...HTML, 'content-encoding': 'gzip' });
    assert.equal((await ask('/')).text, '');

    for (const times of [5000, 50_000]) {
      const repeated = (bytes) => Buffer.concat(Array(times).fill(bytes));
      crm.pages['/'] = answerWith({ ...HTML, 'content-encoding': 'gzip' }, gzipSync(repeated(linkTo(wiki))));
      const large = await ask('/', { headers: { 'accept-encoding': 'gzip, br' } });
      assert.ok(brotliDecompressSync(large.bytes).equals(repeated(expected)));
    }
  });

  it('keep the app’s own compression when there is nothing to rewrite', async () => {
    const { ask } = await enter();
    const script = gzipSync('start()');
    world.crm.pages['/app.js'] = answerWith({ 'content-type': 'text/javascript', 'content-encoding': 'gzip' }, script);
    const { bytes, headers } = await ask('/app.js', { headers: { 'accept-encoding': 'gzip, br' } });
    assert.deepEqual([bytes, headers['content-encoding']], [script, 'gzip']);
    assert.equal((await ask('/app.js')).text, 'start()');
  });

  it('are never out of date, however often the same one came before', async () => {
    const { ask, company, origin } = await enter();
    for (const total of [100, 100, 100, 200, 200, 200]) {
      world.crm.pages['/sum'] = `<a href="${world.crm.origin}/">${total}</a>`;
      assert.equal((await ask('/sum')).text, `<a href="${origin}/">${total}</a>`);
    }
    const other = await enter();
    assert.equal((await other.ask('/sum')).text, `<a href="${other.origin}/">200</a>`);
    await company.setPolicy({ copyPasteAllowed: false });
    assert.match((await ask('/sum')).text, /^<script>.*'copy'.*200/s);
  });

  it('give the app its real addresses back, in headers, queries and saved forms', async () => {
    const { ask, origin } = await enter();
    world.crm.pages['/save'] = (req, res) => text(req).then((body) => res.end(body));
    const form = (site) => String(new URLSearchParams({ link: `${site}/a` }));
    const headers = { origin, referer: `${origin}/edit`, 'content-type': 'application/x-www-form-urlencoded' };
    const saved = await ask(`/save?${form(origin)}`, { method: 'POST', headers, body: form(origin) });
    const [real, seen] = [world.crm.origin, world.lastRequest()];
    assert.deepEqual(
      [saved.text, seen.url, seen.headers.origin, seen.headers.referer],
      [form(real), `/save?${form(real)}`, real, `${real}/edit`],
    );
  });

  it('redirect within the allowlist only', async () => {
    const { ask, origin } = await enter({ browserAllowlist: [world.crm.host, 'news.example'] });
    async function redirect(location) {
      world.crm.pages['/a/go'] = answerWith({ location }, '', 302);
      const { status, headers } = await ask('/a/go');
      return headers.location ?? status;
    }
    assert.equal(await redirect('next?x=1#y'), `${origin}/a/next?x=1#y`);
    assert.equal(await redirect(`${world.crm.origin}/${Buffer.from('表').toString('latin1')}`), `${origin}/%E8%A1%A8`);
    assert.equal(await redirect('http://news.example/'), 'https://news.example/');
    for (const away of [
      'https://other.example/',
      '//other.example',
      '/\\other.example',
      world.wiki.origin,
      'intent://x',
      'http://',
    ]) {
      assert.equal(await redirect(away), 403, away);
    }
  });

  it('keep the app’s CSP and CORS, beside a policy of the gateway’s own', async () => {
    const { crm } = world;
    const { ask, origin } = await enter({ copyPasteAllowed: false });
    const policy = `script-src 'none'; img-src ${crm.host}`;
    crm.pages['/'] = answerWith(
      { ...HTML, 'content-security-policy': policy, 'access-control-allow-origin': crm.origin },
      '<p>',
    );
    const { headers, text: page } = await ask('/');
    const [apps, gateways] = headers['content-security-policy'].split(', ');
    assert.equal(apps.replace(/sha256-[^']+/, 'guard'), `script-src 'guard'; img-src ${crm.host} ${origin}`);
    assert.ok(gateways.includes(origin) && !gateways.includes(crm.host));
    assert.equal(headers['access-control-allow-origin'], origin);
    assert.match(page, /^<script>.*'copy'/s);
    assert.equal((await ask('/', { headers: { 'sec-fetch-dest': 'empty' } })).text, '<p>');
  });
});
