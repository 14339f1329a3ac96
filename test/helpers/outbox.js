import assert from 'node:assert/strict';
import { freePort } from '../../dev/ports.js';
import { startOutbox } from '../../dev/systems/accounts/outbox.js';
import { eventually } from './eventually.js';
import { startInro } from './inro.js';

/** Inro with a real SMTP server and an SMS gateway. `nextMessage(to)` waits for one, and picks out its `code`. */
export async function startInroWithOutbox({ environment } = {}) {
  const outbox = await startOutbox({ smtpPort: await freePort(), smsPort: await freePort() });
  const inro = await startInro({ environment: { ...outbox.environment, ...environment } });

  const nextMessage = (to) =>
    eventually(() => {
      const position = outbox.messages.findIndex((message) => message.to === to);
      assert.notEqual(position, -1, `Nothing was sent to ${to}`);
      const [message] = outbox.messages.splice(position, 1);
      return { ...message, code: /\b\d{8}\b/.exec(message.text)?.[0] };
    });

  return { ...inro, unread: outbox.messages, nextMessage, stop: () => inro.stop().then(outbox.stop) };
}
