import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { MINUTE } from '@inro/rules/limits.js';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import XOAuth2 from 'nodemailer/lib/xoauth2';
import { AccountRejected } from '../connectors/index.js';
import { Problem } from '../platform/problem.js';
import { slicesOf } from './slices.js';

const ACCOUNT_REFUSALS = [534, 535];

function toSmtpFailure(error) {
  if (error instanceof Problem) return error;
  if (error.code === 'EAUTH' && ACCOUNT_REFUSALS.includes(error.responseCode)) return new AccountRejected();
  const isRefusal = error.responseCode ? error.responseCode >= 500 && error.code !== 'ETLS' : error.code === 'EMESSAGE';
  const reply = error.response ?? (isRefusal ? error.message : undefined);
  return new Problem(isRefusal ? 'connector_refused' : 'connector_unavailable', { reply, cause: error });
}

function recipientsRefused({ rejected, rejectedErrors }) {
  const message = `The mail server refused ${rejected.join(', ')}. Nothing was sent.`;
  return new Problem('recipients_refused', { message, recipients: rejected, reply: rejectedErrors[0].response });
}

const credentialsOf = ({ username: user, password, accessToken }) =>
  accessToken ? { user, oauth2: new XOAuth2({ user, accessToken }) } : { user, pass: password };

/** Signs in and runs `work(call)`, where `call(method, ...args)` is a step of nodemailer's SMTPConnection. */
export async function withSmtpConnection({ socket, needsTls }, account, work) {
  const connection = new SMTPConnection({
    ...socket,
    requireTLS: needsTls,
    opportunisticTLS: !needsTls,
    allowInternalNetworkInterfaces: true,
    socketTimeout: MINUTE,
  });
  const broken = new Promise((_resolve, reject) => {
    connection.on('error', reject).on('end', () => reject(new Error('The connection closed')));
  });
  const call = (method, ...args) => Promise.race([promisify(connection[method]).call(connection, ...args), broken]);
  try {
    await call('connect');
    // A relay inside a company's network may take mail without a sign-in.
    if (connection.allowsAuth) await call('login', credentialsOf(account));
    await work(call);
    connection.quit();
  } catch (error) {
    connection.close();
    throw toSmtpFailure(error);
  }
}

/**
 * Hands a mail over for all its recipients or for none, so that correcting one address never sends the others a
 * second copy. A Problem with the reason `maybeSent` means that the server fell silent after it had the whole mail.
 */
export async function transmit(call, { from, recipients, source }) {
  const envelope = { from, to: recipients, size: source.length };
  // nodemailer goes on with whoever was accepted, having noted the others in the envelope. It reads the mail only
  // after that, and a mail that never ends is never delivered.
  async function* sourceIfAllAccepted() {
    if (envelope.rejected.length > 0) throw recipientsRefused(envelope);
    yield* slicesOf(source);
  }
  const content = Readable.from(sourceIfAllAccepted());
  try {
    await call('send', envelope, content);
  } catch (error) {
    if (envelope.rejected?.length > 0) throw recipientsRefused(envelope);
    if (!content.readableEnded || error.responseCode) throw error;
    throw new Problem('connector_unavailable', { reason: 'maybeSent', cause: error });
  }
}
