import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

describe('bookmarks', () => {
  let inro, company;
  before(async () => {
    inro = await startInro();
    company = await inro.addCompany({ policy: { browserAllowlist: ['wiki.example'] } });
  });
  after(() => inro.stop());

  it('belong to one person, once for each address, in pages', async () => {
    const [emi, jun] = await Promise.all([company.addPerson(), company.addPerson()]);
    const add = (page, title) => emi.post('/browser/bookmarks', { url: `https://wiki.example/${page}`, title });
    await Promise.all(Array.from({ length: 31 }, (_, page) => add(page, `Page ${page}`)));
    const { body: renamed } = await add(3, 'Zebra');

    const { body: first } = await emi.get('/browser/bookmarks');
    assert.deepEqual((await emi.get(`/browser/bookmarks?cursor=${first.nextCursor}`)).body, {
      items: [renamed],
      nextCursor: null,
    });
    assert.deepEqual((await jun.get('/browser/bookmarks')).body.items, []);
    assert.equal(outcome(await jun.delete(`/browser/bookmarks/${renamed.id}`)), '404 not_found');

    assert.deepEqual((await emi.get(`/browser/bookmarks?url=${renamed.url}`)).body.items, [renamed]);
    await emi.delete(`/browser/bookmarks/${renamed.id}`);
    assert.deepEqual((await emi.get(`/browser/bookmarks?url=${renamed.url}`)).body.items, []);
  });

  it('take only permitted web addresses', async () => {
    const emi = await company.addPerson();
    const add = async (url) => outcome(await emi.post('/browser/bookmarks', { url, title: 'A page' }));
    assert.equal(await add('https://other.example/'), '403 site_not_permitted');
    assert.equal(await add('javascript:alert(1)'), '400 invalid_request');
    assert.equal(await add('not an address'), '400 invalid_request');
    assert.equal(await add(`https://wiki.example/${'語'.repeat(1000)}`), '400 invalid_request');
  });
});
