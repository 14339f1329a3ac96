import { simpleParser } from 'mailparser';
import { startSmsGateway } from './smsGateway.js';
import { startSmtpServer } from './smtpServer.js';

/** Catches what the server sends. `messages` holds each as `{channel, to, subject?, text}`, oldest first. */
export async function startOutbox({ smtpPort, smsPort }) {
  const messages = [];
  const smtp = await startSmtpServer({
    port: smtpPort,
    async onMessage({ to, raw }) {
      const { subject, text } = await simpleParser(raw);
      messages.push({ channel: 'mail', to: to.join(), subject, text });
    },
  });
  const sms = await startSmsGateway({ port: smsPort, onMessage: (body) => messages.push({ channel: 'sms', ...body }) });
  return {
    messages,
    environment: { SMTP_URL: smtp.url, SMS_URL: sms.url },
    stop: () => Promise.all([smtp.stop(), sms.stop()]),
  };
}
