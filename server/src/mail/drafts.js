import { connectorOf } from '../connectors/index.js';
import { composeMail } from './compose.js';
import { withImap } from './connections.js';
import { BY_UID } from './folders.js';
import { findDrafts, messageIdOf } from './identity.js';
import { accepted } from './imap.js';
import { findLabel } from './labels.js';
import { wasSent } from './sendOnce.js';

const erase = async (client, uids) => uids.length === 0 || accepted(await client.messageDelete(uids, BY_UID));

export const eraseDrafts = async (client, draft) => void (await erase(client, await findDrafts(client, draft)));

/** The new draft is stored before the older ones go, so a failure between the two loses nothing. */
export async function saveDraft(services, actor, mail) {
  if (await wasSent(services, actor, mail)) return;
  const label = findLabel(connectorOf(actor, 'mail'), mail.sensitivityLabelId ?? '');
  const { messageId, ownCopy } = await composeMail(services, actor, mail, { label, isDraft: true });
  async function replace(client) {
    const older = await findDrafts(client, { messageId, draftId: mail.draftId });
    accepted(await client.append(client.mailbox.path, ownCopy, ['\\Draft', '\\Seen']));
    await erase(client, older);
  }
  await withImap(services, actor, replace, { bytes: ownCopy.length });
}

export const discardDraft = (services, actor, { clientId, draftId }) =>
  withImap(services, actor, (client) => eraseDrafts(client, { messageId: messageIdOf(actor, clientId), draftId }));
