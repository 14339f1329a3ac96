import { newId } from '../platform/ids.js';
import { withImap } from './connections.js';
import { eraseDrafts } from './drafts.js';
import { BY_UID, folderWithRole, openFolder } from './folders.js';
import { accepted } from './imap.js';
import { LARGEST_UID } from './locations.js';
import { insertUnfiledCopy, takeUnfiledCopy } from './sql.js';

export const sealedCopies = { table: 'mail_unfiled_copies', column: 'sealed_source', purpose: 'sent mail' };

// These put what they send into Sent themselves, sometimes too late for a search to find it.
const FILES_BY_ITSELF = /^smtp(\.gmail|\.office365|-mail\.outlook)\.com$/i;
const RECENT_MAILS = 200;

async function file(client, connector, { messageId, ownCopy, date, draftId }) {
  if (!FILES_BY_ITSELF.test(new URL(connector.options.smtpUrl).hostname)) {
    const { folder } = await openFolder(client, { folder: await folderWithRole(client, 'Sent') });
    const uid = `${Math.max(1, (client.mailbox.uidNext ?? 1) - RECENT_MAILS)}:${LARGEST_UID}`;
    const copies = accepted(await client.search({ uid, header: { 'message-id': messageId } }, BY_UID));
    if (copies.length === 0) accepted(await client.append(folder, ownCopy, ['\\Seen'], date));
  }
  await eraseDrafts(client, { messageId, draftId });
}

/** Puts one copy in Sent and removes the drafts. The mail has gone out, so a failure here only puts that off. */
export async function fileSentCopy(services, actor, copy) {
  const { db, sealer, log } = services;
  try {
    await withImap(services, actor, (client, connector) => file(client, connector, copy), {
      bytes: copy.ownCopy.length,
    });
    return true;
  } catch (error) {
    log.warn({ error }, 'a sent mail waits to be filed');
    const sealedSource = sealer.seal(sealedCopies.purpose, copy.ownCopy);
    await insertUnfiledCopy(db, {
      id: newId(),
      userId: actor.user.id,
      messageId: copy.messageId,
      sealedSource,
      sentAt: copy.date,
    });
    return false;
  }
}

export async function fileWaitingCopies(services, actor) {
  const { db, sealer } = services;
  for (let row; (row = await takeUnfiledCopy(db, actor.user.id));) {
    const ownCopy = sealer.open(sealedCopies.purpose, row.sealedSource);
    if (!(await fileSentCopy(services, actor, { messageId: row.messageId, date: row.sentAt, ownCopy }))) return;
  }
}
