import { BY_UID, folderWithRole, openFolder } from './folders.js';
import { accepted } from './imap.js';
import { idOf, wholeMailAt } from './locations.js';
import { headerOf, ORIGIN_HEADERS } from './summary.js';

/** The same through all drafts and tries of one mail, which is how its drafts and its copy in Sent are found. */
export const messageIdOf = ({ user }, clientId) => `<${clientId}.${user.id}@${user.email.split('@')[1]}>`;

export const originHeadersOf = (mail) =>
  Object.fromEntries(Object.entries(ORIGIN_HEADERS).map(([field, header]) => [header, mail[field]]));

/** The `clientId`, and any `answeredId` or `forwardedId`, of a mail that this person wrote in Inro. */
export function ownDraftFieldsOf(actor, fetched) {
  const { messageId } = fetched.envelope;
  const clientId = /^<([\w-]{1,64})\./.exec(messageId)?.[1];
  if (!clientId || messageId !== messageIdOf(actor, clientId)) return {};
  const origins = Object.entries(ORIGIN_HEADERS).map(([field, header]) => [field, headerOf(fetched, header)]);
  return { clientId, ...Object.fromEntries(origins) };
}

/** Opens Drafts and gives the UIDs of one mail's drafts. `draftId` adds one that another program made. */
export async function findDrafts(client, { messageId, draftId }) {
  const opened = await openFolder(client, { folder: await folderWithRole(client, 'Drafts') });
  const uids = accepted(await client.search({ header: { 'message-id': messageId } }, BY_UID));
  const { uid } = draftId ? wholeMailAt(draftId) : {};
  return uid && draftId === idOf({ ...opened, uid }) ? [...uids, uid] : uids;
}
