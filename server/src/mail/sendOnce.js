import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@inro/rules/limits.js';
import { hashSecret } from '../platform/ids.js';
import { Problem } from '../platform/problem.js';
import { deleteSend, insertSend, selectSend, setSendState } from './sql.js';

const POLL_MS = 200;
// A try that has not ended by then was lost with its process.
const LONGEST_TRY_MS = 2 * MINUTE;

const keyOf = ({ user }, { clientId }) => ({ userId: user.id, clientIdHash: hashSecret(clientId) });

const digestOf = ({ clientId, to, cc, bcc, subject, body, attachmentIds, sensitivityLabelId }) =>
  hashSecret(JSON.stringify([clientId, to, cc, bcc, subject, body, attachmentIds, sensitivityLabelId]));

const isSentAs = (earlier, mail) => earlier?.state === 'sent' && earlier.digest.equals(digestOf(mail));

export const wasSent = async ({ db }, actor, mail) => isSentAs(await selectSend(db, keyOf(actor, mail)), mail);

/** Whether this try is the one to send. It waits for the outcome of another that is still running. */
async function claim({ db, clock }, key, mail) {
  while (!(await insertSend(db, key, { digest: digestOf(mail), startedAt: new Date(clock.now()) }))) {
    const earlier = await selectSend(db, key);
    if (isSentAs(earlier, mail)) return false;
    if (earlier?.state === 'sent') {
      throw new Problem('conflict', { reason: 'alreadySent', message: 'An earlier version of this mail was sent.' });
    }
    if (earlier?.state === 'unsure' || clock.now() - earlier?.startedAt > LONGEST_TRY_MS) {
      if (!mail.evenIfMaybeSent) {
        throw new Problem('conflict', { reason: 'maybeSent', message: 'This mail may have been sent already.' });
      }
      await deleteSend(db, key, earlier.startedAt);
    } else await sleep(POLL_MS);
  }
  return true;
}

/** Runs `send()` and gives its result, unless the mail with this `clientId` went out before. */
export async function sendOnce(services, actor, mail, send) {
  const { db } = services;
  const key = keyOf(actor, mail);
  if (!(await claim(services, key, mail))) return null;
  const sent = await send().catch(async (error) => {
    await (error.details?.reason === 'maybeSent' ? setSendState(db, key, 'unsure') : deleteSend(db, key));
    throw error;
  });
  await setSendState(db, key, 'sent');
  return sent;
}
