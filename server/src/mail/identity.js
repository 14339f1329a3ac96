import { BY_UID, folderWithRole, openFolder } from './folders.js';
import { accepted } from './imap.js';
import { idOf, wholeMailAt } from './locations.js';

/** The same through all drafts and tries of one mail, which is how its drafts and its copy in Sent are found. */
export const messageIdOf = ({ user }, clientId) => `<${clientId}.${user.id}@${user.email.split('@')[1]}>`;

export function clientIdIn(actor, messageId) {
  const clientId = /^<([\w-]{1,64})\./.exec(messageId)?.[1];
  return clientId && messageId === messageIdOf(actor, clientId) ? clientId : undefined;
}

/** Opens Drafts and gives the UIDs of one mail's drafts. `draftId` adds one that another program made. */
export async function findDrafts(client, { messageId, draftId }) {
  const opened = await openFolder(client, { folder: await folderWithRole(client, 'Drafts') });
  const uids = accepted(await client.search({ header: { 'message-id': messageId } }, BY_UID));
  const { uid } = draftId ? wholeMailAt(draftId) : {};
  return uid && draftId === idOf({ ...opened, uid }) ? [...uids, uid] : uids;
}
