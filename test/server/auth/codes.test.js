import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { DAY, limits } from '../../../rules/limits.js';
import { eventually } from '../../helpers/eventually.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInroWithOutbox } from '../../helpers/outbox.js';

const NEW_PASSWORD = 'a new pass phrase';

let inro, company, admin;
before(async () => {
  inro = await startInroWithOutbox();
  company = await inro.addCompany();
  admin = await company.addAdmin();
});
afterEach(() => inro.clock.reset());
after(() => inro.stop());

const logIn = (person) => inro.nobody.post('/auth/login', person);
const askForCode = (person) => inro.nobody.post('/auth/password-code', person);
const reset = (person, code) => inro.nobody.post('/auth/password-reset', { ...person, code, password: NEW_PASSWORD });
const anotherThan = (code) => (code === '00000000' ? '00000001' : '00000000');

async function resetCodeFor(person) {
  await askForCode(person);
  return (await inro.nextMessage(person.email)).code;
}

describe('an invitation', () => {
  it('carries the company code and a code that activates the account days later, once', async () => {
    const jun = { tenantCode: company.tenant.code, email: 'jun@hinode.example' };
    const { body: added } = await admin.post('/admin/users', { email: jun.email, displayName: 'Jun', language: 'en' });
    assert.deepEqual([added.invitedBy, added.hasPassword], ['mail', false]);
    const { subject, text, code } = await inro.nextMessage(jun.email);
    assert.equal(subject, 'Hinode Works invites you to Inro');
    assert.ok(text.includes(jun.tenantCode));

    const stored = await inro.services.db.rows('SELECT sign_in_codes::text FROM sign_in_codes');
    assert.equal(stored.length, 1);
    assert.ok(!JSON.stringify([stored, inro.logLines]).includes(code));

    inro.clock.advance(6 * DAY);
    const answers = await Promise.all([reset(jun, code), reset(jun, code)]);
    assert.deepEqual(answers.map(outcome).sort(), ['200', '401 invalid_code']);
    assert.equal((await logIn({ ...jun, password: NEW_PASSWORD })).body.user.id, added.id);
  });

  it("goes by SMS to the number that the administrator set, in the language of the company's region", async () => {
    const newcomer = { email: 'rei@hinode.example', displayName: '太田 玲', mobile: '０９０-1234-5678' };
    assert.equal((await admin.post('/admin/users', newcomer)).body.invitedBy, 'sms');
    const { text, code } = await inro.nextMessage('+819012345678');
    assert.match(text, /会社コード/);
    const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
    assert.equal(outcome(await reset({ ...newcomer, tenantCode: company.tenant.code }, spaced)), '200');
  });

  it('stays good when anyone asks for a reset, and ends once a password is set', async () => {
    const jun = await company.addPerson('Jun Ota', { password: undefined });
    const { code } = await inro.nextMessage(jun.email);
    await resetCodeFor(jun);
    assert.equal(outcome(await reset(jun, code)), '200');

    await admin.post(`/admin/users/${jun.id}/invitation`);
    const unused = await inro.nextMessage(jun.email);
    assert.equal(outcome(await reset(jun, await resetCodeFor(jun))), '200');
    assert.equal(outcome(await reset(jun, unused.code)), '401 invalid_code');
  });

  it('holds no code where only single sign-on is allowed', async () => {
    const ssoOnly = await inro.addCompany({ region: 'GB', policy: { signInMethods: ['sso'] } });
    const invited = await ssoOnly.addPerson('Jun Ota', { password: undefined });
    const { text, code } = await inro.nextMessage(invited.email);
    assert.match(text, /single sign-on/);
    assert.equal(code, undefined);
    assert.equal(outcome(await askForCode(invited)), '403 sign_in_method_disabled');
  });
});

describe('a forgotten password', () => {
  it('is replaced by a code, which ends every session', async () => {
    const emi = await company.addPerson();
    const code = await resetCodeFor(emi);
    const tooShort = await inro.nobody.post('/auth/password-reset', { ...emi, code, password: 'short' });
    assert.equal(outcome(tooShort), '400 invalid_request');
    const { token } = (await reset(emi, code)).body;
    assert.equal(outcome(await httpClient(inro.url, token).get('/policy')), '200');
    assert.equal(outcome(await emi.get('/policy')), '401 unauthorized');
    assert.equal(outcome(await logIn(emi)), '401 invalid_credentials');
  });

  it('gets the same answers, and no message, for an account that does not exist', async () => {
    const emi = await company.addPerson();
    const nobody = { ...emi, email: 'nobody@hinode.example' };
    for (const person of [nobody, emi]) {
      for (let asked = 0; asked < limits.signInCodes.perHour; asked++) {
        assert.equal(outcome(await askForCode(person)), '204');
      }
      assert.equal(outcome(await askForCode(person)), '429 rate_limited');
      assert.equal(outcome(await reset(person, '00000000')), '401 invalid_code');
    }
    await inro.nextMessage(emi.email);
    assert.ok(inro.unread.every(({ to }) => to === emi.email));
  });

  it('is replaced by the code asked for after an outage, which no retried delivery cancels', async (t) => {
    const emi = await company.addPerson();
    const { db, senders } = inro.services;
    const waiting = () => db.rows('SELECT last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL');
    t.mock.method(senders, 'mail', () => Promise.reject(new Error('Out of order')), { times: 1 });
    await askForCode(emi);
    await eventually(async () => assert.equal((await waiting()).length, 1));
    const code = await resetCodeFor(emi);
    assert.deepEqual(await waiting(), []);
    assert.equal(outcome(await reset(emi, code)), '200');
  });

  const spoilers = {
    'has expired': () => inro.clock.advance(limits.signInCodes.validMs),
    'was replaced': resetCodeFor,
    'was guessed at five times': (emi, code) =>
      Promise.all(Array.from({ length: limits.signInCodes.tries }, () => reset(emi, anotherThan(code)))),
    'belongs to a disabled account': (emi) => admin.patch(`/admin/users/${emi.id}`, { disabled: true }),
    'may be on a revoked phone': (emi) => admin.delete(`/admin/users/${emi.id}/sessions`),
  };
  for (const [reason, spoil] of Object.entries(spoilers)) {
    it(`is not replaced by a code that ${reason}`, async () => {
      const emi = await company.addPerson();
      const code = await resetCodeFor(emi);
      await spoil(emi, code);
      assert.equal(outcome(await reset(emi, code)), '401 invalid_code');
    });
  }

  it("is not replaced by a colleague's code", async () => {
    const [emi, ken] = await Promise.all([company.addPerson(), company.addPerson()]);
    await resetCodeFor(emi);
    assert.equal(outcome(await reset(emi, await resetCodeFor(ken))), '401 invalid_code');
  });
});

describe('the second step', () => {
  let strict;
  before(async () => (strict = await inro.addCompany({ policy: { signInCodeRequired: true } })));
  const secondStep = (challenge, code) => inro.nobody.post('/auth/second-step', { challenge, code });

  it('needs both the challenge that the password earned and the code, once', async () => {
    const emi = await strict.addPerson();
    const first = await logIn(emi);
    assert.deepEqual([outcome(first), first.body.channel, first.body.token], ['401 code_required', 'mail', undefined]);
    const { challenge } = first.body;
    const { code } = await inro.nextMessage(emi.email);
    assert.equal(outcome(await secondStep('made up', code)), '401 invalid_code');
    assert.equal(outcome(await secondStep(challenge, anotherThan(code))), '401 invalid_code');
    assert.equal(outcome(await reset(emi, code)), '401 invalid_code');
    assert.equal((await secondStep(challenge, code)).body.user.id, emi.id);
    assert.equal(outcome(await secondStep(challenge, code)), '401 invalid_code');
  });

  it('by SMS is still asked for after a reset, which then goes by mail', async () => {
    const emi = await strict.addPerson('Emi Kondo', { mobile: '080-2345-6789' });
    const { body } = await reset(emi, await resetCodeFor(emi));
    assert.deepEqual([body.code, body.channel], ['code_required', 'sms']);
    assert.equal(outcome(await secondStep(body.challenge, (await inro.nextMessage(emi.mobile)).code)), '200');
  });
});

describe('changing a password', () => {
  it('needs the current one, and signs out every other device', async () => {
    const emi = await company.addPerson();
    const tablet = httpClient(inro.url, (await logIn(emi)).body.token);
    const change = (currentPassword) => emi.post('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
    assert.equal(outcome(await change('wrong')), '400 wrong_password');
    assert.equal(outcome(await change(emi.password)), '204');
    assert.equal(outcome(await emi.get('/policy')), '200');
    assert.equal(outcome(await tablet.get('/policy')), '401 unauthorized');
    assert.equal(outcome(await logIn({ ...emi, password: NEW_PASSWORD })), '200');
  });
});
