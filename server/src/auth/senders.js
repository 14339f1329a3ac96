import { SECOND } from '@inro/rules/limits.js';
import { createTransport } from 'nodemailer';
import { isLoopbackHost } from '../platform/settings.js';

const SILENCE_MS = 15 * SECOND;

function createMailSender({ smtpUrl, mailFrom, publicUrl }) {
  const isLocal = isLoopbackHost(new URL(smtpUrl).hostname);
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    connectionTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
  });
  const from = mailFrom ?? `Inro <no-reply@${new URL(publicUrl).hostname}>`;
  return ({ email }, { subject, text }) => transport.sendMail({ from, to: { address: email }, subject, text });
}

function createSmsSender({ smsUrl }) {
  const { origin, pathname, search, username, password } = new URL(smsUrl);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = { 'Content-Type': 'application/json', ...(username && { Authorization: `Basic ${credentials}` }) };
  return async ({ mobile }, { text }) => {
    const response = await fetch(origin + pathname + search, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to: mobile, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(SILENCE_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw Object.assign(new Error('The SMS gateway refused'), { code: `HTTP ${response.status}` });
  };
}

/** The ways to reach a person, each `send(account, {subject, text})`, or undefined without its setting. */
export const createSenders = (settings) => ({
  mail: settings.smtpUrl && createMailSender(settings),
  sms: settings.smsUrl && createSmsSender(settings),
});

export function reportMissingSenders({ senders, log }) {
  if (!senders.mail) log.warn('SMTP_URL is not set, so invitations and sign-in codes cannot go by mail');
  if (!senders.sms) log.warn('SMS_URL is not set, so invitations and sign-in codes cannot go by SMS');
}
