import assert from 'node:assert/strict';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { appsPolicy, redeem, sendTo, signOn, startSite, ticketFor } from '../../helpers/companyApps.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInroWithOutbox } from '../../helpers/outbox.js';
import { openSocket } from '../../helpers/socket.js';

const NEW_PASSWORD = 'a new pass phrase';

let inro, elsewhere, crm, company, admin;
before(async () => {
  inro = await startInroWithOutbox({ environment: { PUBLIC_URL: 'https://inro.example' } });
  elsewhere = await inro.addServer();
  crm = await startSite('crm');
  crm.pages['/events'] = (_req, res) => res.writeHead(200, { 'content-type': 'text/event-stream' }).write(':\n\n');
  company = await inro.addCompany({ policy: appsPolicy([crm, { signOn: 'jwt' }]) });
  admin = await company.addAdmin();
});
after(() => Promise.all([inro.stop(), crm.stop()]));

const onAnotherDevice = async (emi) => httpClient(inro.url, (await inro.nobody.post('/auth/login', emi)).body.token);

const endings = {
  'an administrator revokes it': ({ id }) => admin.delete(`/admin/users/${id}/sessions`),
  'an administrator disables the account': ({ id }) => admin.patch(`/admin/users/${id}`, { disabled: true }),
  'an administrator sets a password': ({ id }) => admin.patch(`/admin/users/${id}`, { password: NEW_PASSWORD }),
  async 'its owner revokes it'(emi) {
    const [lost] = (await emi.get('/me/sessions')).body.items;
    await (await onAnotherDevice(emi)).delete(`/me/sessions/${lost.id}`);
  },
  async 'its owner changes the password'(emi) {
    const tablet = await onAnotherDevice(emi);
    await tablet.post('/me/password', { currentPassword: emi.password, newPassword: NEW_PASSWORD });
  },
  async 'its owner resets the password'(emi) {
    await inro.nobody.post('/auth/password-code', emi);
    const { code } = await inro.nextMessage(emi.email);
    await inro.nobody.post('/auth/password-reset', { ...emi, code, password: NEW_PASSWORD });
  },
};

describe('a lost phone, on another server process, loses its token, socket, tickets, cookie and streams when', () => {
  for (const [ending, end] of Object.entries(endings)) {
    it(ending, async () => {
      const emi = await company.addPerson();
      const socket = await openSocket(elsewhere, emi);
      const { origin, cookie, ask } = await signOn(elsewhere, emi, crm);
      const [events] = await once(sendTo(elsewhere, `${origin}/events`, { headers: { cookie } }), 'response');
      assert.equal(events.statusCode, 200);
      const cutOff = Promise.all([socket.closed, assert.rejects(buffer(events))]);
      const unused = await ticketFor(emi, crm);

      await end(emi);
      assert.equal(outcome(await httpClient(elsewhere.url, emi.token).get('/policy')), '401 unauthorized');
      assert.equal(outcome(await emi.post('/auth/refresh')), '401 unauthorized');
      assert.equal((await redeem(elsewhere, unused)).status, 401);
      assert.equal((await socket.next('error')).code, 'unauthorized');
      await cutOff;
      assert.equal((await ask('/')).status, 401);
    });
  }
});
