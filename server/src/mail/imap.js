import { limits, SECOND } from '@inro/rules/limits.js';
import { ImapFlow } from 'imapflow';
import { AccountRejected } from '../connectors/index.js';
import { Problem } from '../platform/problem.js';

// Longer than the app's pause between checks for new mail.
const IDLE_MS = 100 * SECOND;
const LARGEST_ANSWER_BYTES = 2 * limits.viewedFileBytes;

// Refusals that say nothing about the password or the request. Dovecot gives LIMIT for one connection too many.
const PASSING_TROUBLES = ['LIMIT', 'UNAVAILABLE', 'INUSE', 'SERVERBUG', 'PRIVACYREQUIRED'];

export const isRefusal = (error) =>
  ['NO', 'BAD'].includes(error.responseStatus) &&
  error.code !== 'ETHROTTLE' &&
  !PASSING_TROUBLES.includes(error.serverResponseCode);

export function createImapClient({ socket, needsTls }, { username, password, accessToken }) {
  const client = new ImapFlow({
    ...socket,
    ...(needsTls && !socket.secure && { doSTARTTLS: true }),
    auth: { user: username, pass: password, accessToken },
    clientInfo: { name: 'Inro' },
    logger: false,
    disableAutoIdle: true,
    disableCompression: true,
    socketTimeout: IDLE_MS,
    maxResponseSize: LARGEST_ANSWER_BYTES,
  });
  // A failure also rejects the command that met it, and an idle connection just closes.
  return client.on('error', () => {});
}

export function toImapFailure(error) {
  if (error instanceof Problem) return error;
  if (!isRefusal(error)) return new Problem('connector_unavailable', { cause: error });
  return error.authenticationFailed
    ? new AccountRejected()
    : new Problem('connector_refused', { reply: error.responseText, cause: error });
}

/** Several of imapflow's commands give `false` where the server refused. */
export function accepted(result) {
  if (!result) throw new Problem('connector_refused');
  return result;
}

export async function checkImap(endpoint, account) {
  const client = createImapClient(endpoint, account);
  try {
    await client.connect();
  } catch (error) {
    throw toImapFailure(error);
  } finally {
    client.close();
  }
}
