import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { checkTransport, guardedFetch } from '../../../server/src/connectors/http.js';
import { checkedTarget, classifyAddress } from '../../../server/src/connectors/network.js';
import { createLifetime } from '../../../server/src/platform/process.js';
import { answerWith, startSite } from '../../helpers/companyApps.js';

describe('classifying an address', () => {
  const kindsOf = (addresses, networks) => [...new Set(addresses.map((address) => classifyAddress(address, networks)))];

  it('finds ordinary addresses public', () => {
    assert.deepEqual(kindsOf(['93.184.216.34', '::ffff:93.184.216.34', '2606:2800:220:1::1'], []), ['public']);
  });

  it('opens private ranges only as far as the provider granted them', () => {
    const granted = ['10.1.0.0/16', 'fd12::/32'];
    assert.deepEqual(kindsOf(['10.1.2.3', '::ffff:10.1.2.3', 'fd12::5'], granted), ['private']);
    const others = [
      '10.2.0.1',
      '127.0.0.1',
      '::1',
      '::ffff:127.0.0.1',
      '192.168.0.1',
      '172.16.0.1',
      '100.64.0.1',
      'fd13::5',
    ];
    assert.deepEqual(kindsOf(others, granted), ['forbidden']);
  });

  it('never grants metadata services, nor addresses that wrap or mean others', () => {
    const metadata = ['169.254.169.254', '::ffff:169.254.169.254', '168.63.129.16', '100.100.100.200', 'fd00:ec2::254'];
    const special = [
      '0.0.0.0',
      '::',
      '224.0.0.1',
      '255.255.255.255',
      'fe80::1',
      'fec0::1',
      '::7f00:1',
      '64:ff9b::a00:1',
      '2002:a00:1::',
    ];
    assert.deepEqual(kindsOf([...metadata, ...special], ['0.0.0.0/0', '::/0']), ['forbidden']);
  });

  it('picks an allowed address of a name, and refuses a name that has none', async () => {
    const target = (addresses) =>
      checkedTarget({ lookUpHost: async () => addresses }, { privateNetworks: ['10.1.0.0/16'] }, 'a.example');
    assert.deepEqual(await target(['10.2.0.1', '10.1.0.1']), {
      address: '10.1.0.1',
      servername: 'a.example',
      isPrivate: true,
    });
    await assert.rejects(target(['10.2.0.1']), { code: 'address_not_allowed' });
  });

  it('keeps plain http and trusted headers to private networks', () => {
    assert.doesNotThrow(() => checkTransport({ protocol: 'http:', isPrivate: true, privateOnly: true }));
    assert.doesNotThrow(() => checkTransport({ protocol: 'https:', isPrivate: false }));
    assert.throws(() => checkTransport({ protocol: 'http:', isPrivate: false }), /needs https/);
    assert.throws(
      () => checkTransport({ protocol: 'https:', isPrivate: false, privateOnly: true }),
      /only inside private/,
    );
  });
});

describe('the guarded way out', () => {
  const lookUps = [];
  const services = {
    ...createLifetime(console),
    async lookUpHost(hostname) {
      lookUps.push(hostname);
      return ['127.0.0.1'];
    },
  };
  const fetchAs = (id, privateNetworks) => guardedFetch(services, { id, privateNetworks });
  let site, untrusted;
  before(async () => {
    site = await startSite('site');
    untrusted = await startSite('untrusted', {}, { secure: true });
  });
  after(() => Promise.all([services.stop(), site.stop(), untrusted.stop()]));

  it('connects to the address that it checked, and checks again after a redirect', async () => {
    site.pages['/moved'] = answerWith({ location: site.origin.replace('site', 'next') }, '', 302);
    assert.match(await (await fetchAs('a', ['127.0.0.0/8'])(`${site.origin}/moved`)).text(), /site/);
    assert.deepEqual(lookUps, ['site.hinode.example', 'next.hinode.example']);
  });

  it('lends no open connection to a tenant without that network', async () => {
    site.requests.length = 0;
    await assert.rejects(fetchAs('b', [])(site.origin), { code: 'address_not_allowed' });
    assert.equal(site.requests.length, 0);
  });

  it('sends nothing over a certificate that it cannot verify', async () => {
    await assert.rejects(fetchAs('a', ['127.0.0.0/8'])(untrusted.origin), { code: 'connector_unavailable' });
    assert.equal(untrusted.requests.length, 0);
  });
});
