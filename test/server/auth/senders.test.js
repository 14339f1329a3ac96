import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { freePort } from '../../../dev/ports.js';
import { startSmsGateway } from '../../../dev/systems/accounts/smsGateway.js';
import { startSmtpServer } from '../../../dev/systems/accounts/smtpServer.js';
import { createSenders } from '../../../server/src/auth/senders.js';

const account = { email: 'emi@hinode.example', mobile: '+819012345678' };
const message = { subject: 'Code', text: 'コード' };
const publicUrl = 'https://inro.example';

describe('the senders of codes', () => {
  it('post to the SMS gateway with the credentials in its address, and fail when it refuses', async (t) => {
    let authorization;
    const onMessage = (_body, req) => (authorization = req.headers.authorization);
    const gateway = await startSmsGateway({ port: await freePort(), onMessage });
    t.after(gateway.stop);
    await createSenders({ smsUrl: gateway.url.replace('//', '//inro:p%40ss@') }).sms(account, message);
    assert.deepEqual(gateway.received, [{ to: account.mobile, text: message.text }]);
    assert.equal(authorization, `Basic ${btoa('inro:p@ss')}`);
    await assert.rejects(createSenders({ smsUrl: `${gateway.url}/gone` }).sms(account, message), { code: 'HTTP 404' });
  });

  it('send mail without TLS only to a host that is written as loopback', async (t) => {
    const port = await freePort();
    const smtp = await startSmtpServer({ port });
    t.after(smtp.stop);
    // The same server, under a spelling that the rule does not count as loopback.
    const remote = createSenders({ publicUrl, smtpUrl: `smtp://[::ffff:127.0.0.1]:${port}` });
    await assert.rejects(remote.mail(account, message), { code: 'ETLS' });
    await createSenders({ publicUrl, smtpUrl: smtp.url }).mail(account, message);
    assert.deepEqual(
      smtp.received.map(({ from, to }) => [from, to]),
      [['no-reply@inro.example', [account.email]]],
    );
  });
});
