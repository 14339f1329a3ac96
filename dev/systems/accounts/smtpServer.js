import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server that keeps what it is given in `received`, as `{from, to, user, raw}`, and awaits `onMessage`
 * with each. Other options, such as `onAuth` and `onRcptTo`, go to smtp-server.
 */
export async function startSmtpServer({ port, onMessage, ...options }) {
  const received = [];

  async function accept(stream, { envelope, user }) {
    const to = envelope.rcptTo.map(({ address }) => address);
    const message = { from: envelope.mailFrom.address, to, user, raw: await buffer(stream) };
    await onMessage?.(message);
    received.push(message);
  }

  const server = new SMTPServer({
    authOptional: !options.onAuth,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData: (stream, session, done) => accept(stream, session).then(done, done),
    ...options,
  });
  // A client that hangs up is reported as an error.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: `smtp://127.0.0.1:${port}`, received, stop: () => new Promise((resolve) => server.close(resolve)) };
}
