import { randomUUID } from 'node:crypto';
import { recipientsOf } from '@inro/rules/mail.js';
import { connectorOf } from '../connectors/index.js';
import { markMessage } from './changes.js';
import { composeMail } from './compose.js';
import { withSmtp } from './connections.js';
import { messageIdOf } from './identity.js';
import { labelToSend } from './labels.js';
import { wholeMailAt } from './locations.js';
import { sendOnce } from './sendOnce.js';
import { fileSentCopy } from './sentCopies.js';
import { transmit } from './smtp.js';

export async function sendMail(services, actor, { clientId = randomUUID(), ...fields }) {
  const mail = { clientId, ...fields };
  const label = labelToSend(actor.policy, connectorOf(actor, 'mail'), mail);
  if (mail.draftId) wholeMailAt(mail.draftId);
  const sent = await sendOnce(services, actor, mail, async () => {
    const composed = await composeMail(services, actor, mail, { label });
    await withSmtp(services, actor, (call) => transmit(call, { ...composed, recipients: recipientsOf(mail) }));
    return composed;
  });
  const isFiled = sent && (await fileSentCopy(services, actor, { ...sent, draftId: mail.draftId }));
  // The original may have been moved since, which is no reason to report a sent mail as failed.
  if (isFiled && mail.answeredId)
    await markMessage(services, actor, mail.answeredId, { answered: true }).catch(() => {});
  return { messageId: messageIdOf(actor, clientId) };
}
