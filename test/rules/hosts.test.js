import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { companyApps, reachableSources, resolveSite } from '../../rules/companyApps.js';
import { hostPatternSchema, isAllowlisted, parseTypedAddress } from '../../rules/hosts.js';

const app = (id, baseUrl, signOn = 'jwt') => ({ id, type: 'webapp', enabled: true, baseUrl, options: { signOn } });

describe('host patterns', () => {
  it('are stored as the URL parser spells them', () => {
    const spellings = {
      ' Wiki.Example.COM. ': 'wiki.example.com',
      '*.例え.example': '*.xn--r8jz45g.example',
      'wiki.example.com:443': 'wiki.example.com:443',
      '[0:0::1]:8080': '[::1]:8080',
    };
    for (const [written, stored] of Object.entries(spellings)) assert.equal(hostPatternSchema.parse(written), stored);
  });

  it('refuse what is not a host', () => {
    for (const written of [
      '',
      '*',
      '*.',
      'a.*.example',
      'https://a.example',
      'a.example/x',
      'a.example:0',
      'a.example:99999',
      'a;b',
      'a..b',
      '*.10.0.0.1',
      'me@a.example',
    ]) {
      assert.match(
        hostPatternSchema.safeParse(written).error?.issues[0].message ?? 'accepted',
        /^Write a host/,
        written,
      );
    }
  });

  it('match a host, its subdomains only, and a port only where it is written', () => {
    const patterns = ['wiki.example.com', '*.corp.example', 'old.example.com:8443'];
    const cases = {
      'https://WIKI.example.com./a': true,
      'https://wiki.example.com:443': true,
      'https://a.b.corp.example': true,
      'https://old.example.com:8443': true,
      'https://old.example.com': false,
      'https://wiki.example.com:8443': false,
      'https://corp.example': false,
      'https://evilcorp.example': false,
      'https://sub.wiki.example.com': false,
      'https://wiki.example.com.other.example': false,
      'https://wiki.example.com@other.example': false,
      'https://other.example\\@wiki.example.com': false,
      'https://me@wiki.example.com': false,
      'ftp://wiki.example.com': false,
    };
    for (const [address, allowed] of Object.entries(cases))
      assert.equal(isAllowlisted(patterns, new URL(address)), allowed, address);
  });
});

describe('a typed address', () => {
  it('is read as people type it', () => {
    const cases = {
      ' Wiki.example.com ': 'https://wiki.example.com/',
      'wiki.example.com:8443/a?b=c': 'https://wiki.example.com:8443/a?b=c',
      'ｈｔｔｐｓ：／／ｗｉｋｉ．ｅｘａｍｐｌｅ。ｃｏｍ／Ａ': 'https://wiki.example.com/%EF%BC%A1',
      'wiki.example.com/go?to=http://a.example': 'https://wiki.example.com/go?to=http://a.example',
      '例え.example/Page': 'https://xn--r8jz45g.example/Page',
      'two words': undefined,
      'javascript:alert(1)': undefined,
      'intent://scan#Intent;end': undefined,
      'tel:110': undefined,
      '': undefined,
    };
    for (const [typed, address] of Object.entries(cases)) assert.equal(parseTypedAddress(typed)?.href, address, typed);
  });

  it('never leads anywhere but the allowlisted host', () => {
    const policy = { browserAllowlist: ['wiki.example.com'], connectors: [] };
    const piece = fc.constantFrom(
      'wiki.example.com',
      'other.example',
      'https:',
      '//',
      '/',
      '\\',
      '@',
      '.',
      ':',
      '#',
      '?',
      '%2e',
      '\t',
      '。',
    );
    const leadsHome = (pieces) => {
      const site = resolveSite(policy, parseTypedAddress(pieces.join('')));
      return !site || /^https:\/\/wiki\.example\.com\.?$/.test(site.url.origin);
    };
    fc.assert(fc.property(fc.array(piece, { maxLength: 6 }), leadsHome), { seed: 5, numRuns: 3000 });
  });
});

describe('company apps', () => {
  const policy = {
    browserAllowlist: ['old.example.com', 'cloud.example.com', 'plain.example.com', '*.news.example'],
    connectors: [
      app('portal', 'http://old.example.com/'),
      app('wiki', 'http://old.example.com/wiki/', 'basic'),
      app('cloud', 'https://cloud.example.com/', 'oidc'),
      app('unencrypted', 'http://plain.example.com/', 'oidc'),
      app('unlisted', 'https://unlisted.example.com/'),
      { ...app('off', 'https://cloud.example.com/off'), enabled: false },
    ],
  };

  it('count only when enabled, allowlisted and, if loaded directly, on https', () => {
    assert.deepEqual(
      companyApps(policy).map(({ id }) => id),
      ['portal', 'wiki', 'cloud'],
    );
  });

  it('keep their own scheme and share a host by path, while other sites get https', () => {
    const leadsTo = (address) => {
      const site = resolveSite(policy, new URL(address));
      return site && `${site.app?.id} ${site.url}`;
    };
    assert.equal(leadsTo('https://old.example.com/a'), 'portal http://old.example.com/a');
    assert.equal(leadsTo('https://old.example.com/wiki/a'), 'wiki http://old.example.com/wiki/a');
    assert.equal(leadsTo('http://www.news.example/'), 'undefined https://www.news.example/');
    assert.equal(leadsTo('https://unlisted.example.com/'), null);
  });

  it('behind the gateway are out of a page’s direct reach', () => {
    const sources = reachableSources(policy, ['https://inro.example']).filter((source) => source.startsWith('http'));
    assert.deepEqual(sources, [
      'https://inro.example:443',
      'https://cloud.example.com:443',
      'https://plain.example.com:443',
      'https://*.news.example:443',
    ]);
  });
});
