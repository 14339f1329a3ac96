import { MINUTE } from '@inro/rules/limits.js';
import { newId } from '../platform/ids.js';
import { withImap } from './connections.js';
import { eraseDrafts } from './drafts.js';
import { BY_UID, folderWithRole, openFolder } from './folders.js';
import { accepted } from './imap.js';
import { LARGEST_UID } from './locations.js';
import { claimUnfiledCopy, deleteUnfiledCopy, insertUnfiledCopy } from './sql.js';

export const sealedCopies = { table: 'mail_unfiled_copies', column: 'sealed_source', purpose: 'sent mail' };

// These put what they send into Sent themselves, sometimes too late for a search to find it.
const FILES_BY_ITSELF = /^smtp(\.gmail|\.office365|-mail\.outlook)\.com$/i;
const RECENT_MAILS = 200;
// Longer than one try can take.
const RETRY_MS = 2 * MINUTE;

async function file(client, connector, { messageId, ownCopy, date, draftId }) {
  if (!FILES_BY_ITSELF.test(new URL(connector.options.smtpUrl).hostname)) {
    const { folder } = await openFolder(client, { folder: await folderWithRole(client, 'Sent') });
    const uid = `${Math.max(1, (client.mailbox.uidNext ?? 1) - RECENT_MAILS)}:${LARGEST_UID}`;
    const copies = accepted(await client.search({ uid, header: { 'message-id': messageId } }, BY_UID));
    if (copies.length === 0) accepted(await client.append(folder, ownCopy, ['\\Seen'], date));
  }
  await eraseDrafts(client, { messageId, draftId });
}

const tryToFile = (services, actor, copy) =>
  withImap(services, actor, (client, connector) => file(client, connector, copy), { bytes: copy.ownCopy.length }).then(
    () => true,
    (error) => {
      services.log.warn({ error }, 'a sent mail waits to be filed');
      return false;
    },
  );

/** Puts one copy in Sent and removes the drafts. The mail has gone out, so a failure here only puts that off. */
export async function fileSentCopy(services, actor, copy) {
  if (await tryToFile(services, actor, copy)) return true;
  const sealedSource = services.sealer.seal(sealedCopies.purpose, copy.ownCopy);
  await insertUnfiledCopy(services.db, { ...copy, id: newId(), userId: actor.user.id, sealedSource });
  return false;
}

/** A copy stays in the database until it is in Sent, so a process that dies in between loses nothing. */
export async function fileWaitingCopies(services, actor) {
  const { db, sealer, clock } = services;
  const claim = () =>
    claimUnfiledCopy(db, actor.user.id, { now: new Date(clock.now()), nextTryAt: new Date(clock.now() + RETRY_MS) });
  for (let row; (row = await claim());) {
    const ownCopy = sealer.open(sealedCopies.purpose, row.sealedSource);
    if (!(await tryToFile(services, actor, { ...row, ownCopy }))) return;
    await deleteUnfiledCopy(db, row.id);
  }
}
