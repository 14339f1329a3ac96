import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { limits } from '@inro/rules/limits.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const asJson = (text, type = 'application/json') => new Blob([text], { type });

describe('HTTP plumbing', () => {
  let inro, admin;
  before(async () => {
    inro = await startInro();
    admin = await (await inro.addCompany()).addAdmin();
  });
  after(() => inro.stop());

  it('compresses every answer and forbids caching it', async () => {
    for (const { headers } of [
      await admin.get('/policy'),
      await inro.nobody.get('/policy'),
      await admin.get('/nowhere'),
    ]) {
      assert.equal(headers.get('cache-control'), 'no-store');
      assert.equal(headers.get('content-encoding'), 'gzip');
    }
  });

  it('keeps its pages from running scripts, being framed and passing on their address', async () => {
    for (const path of ['/connect/spent', '/chat/any', '/auth/sso/ANY/callback']) {
      const { headers } = await inro.nobody.get(path);
      assert.match(headers.get('content-type'), /html/);
      assert.match(headers.get('content-security-policy'), /^default-src 'none';.*frame-ancestors 'none'/);
      assert.equal(headers.get('referrer-policy'), 'no-referrer');
    }
  });

  it('spends few bytes on the headers of an answer to the app', async () => {
    const { headers } = await admin.get('/policy');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.ok(headers.has('strict-transport-security'));
    assert.ok(String([...headers]).length < 350);
  });

  it('refuses a body that is not the JSON it expects', async () => {
    for (const body of [
      asJson('{"email":'),
      asJson('"text"'),
      asJson('[]'),
      asJson('{}', 'application/json; charset=x'),
      asJson('{}', 'text/plain'),
    ]) {
      assert.equal(outcome(await inro.nobody.post('/auth/login', body)), '400 invalid_request');
    }
  });

  it('refuses an oversized body, naming the limit', async () => {
    const answer = await inro.nobody.post('/auth/login', { password: 'x'.repeat(limits.jsonBodyBytes) });
    assert.equal(outcome(answer), '413 too_large');
    assert.match(answer.body.message, new RegExp(limits.jsonBodyBytes));
  });

  it('refuses a path that cannot be decoded or stored', async () => {
    const credentials = { username: 'a', password: 'b' };
    assert.equal(
      outcome(await admin.put('/admin/connectors/%E0%A4%A/credentials', credentials)),
      '400 invalid_request',
    );
    assert.equal(outcome(await admin.put('/admin/connectors/%00/credentials', credentials)), '404 not_found');
  });

  it('logs the route and the kind of an error, but nothing that was sent', async () => {
    await admin.get('/users?q=merger-plans');
    await inro.nobody.post('/auth/login', {
      tenantCode: admin.tenantCode,
      email: admin.email,
      password: admin.password,
    });
    inro.services.log.error({
      error: new TypeError('quoted\n    at merger-plans', { cause: new Error('merger-plans') }),
    });
    const log = inro.logLines.join('');
    assert.match(log, /"route":"\/users"/);
    assert.match(log, /TypeError/);
    for (const secret of ['merger-plans', admin.token, admin.password, admin.email])
      assert.ok(!log.includes(secret), secret);
  });
});
