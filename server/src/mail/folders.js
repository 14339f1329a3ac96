import { found, Problem } from '../platform/problem.js';
import { withImap } from './connections.js';
import { accepted, isRefusal } from './imap.js';

export const BY_UID = { uid: true };

// In the order shown. imapflow also knows these folders by their usual names in many languages.
const ROLES = ['Inbox', 'Drafts', 'Sent', 'Archive', 'All', 'Junk', 'Trash'];

const rankOf = ({ specialUse }) => (ROLES.indexOf(specialUse?.slice(1)) + 1 || ROLES.length + 1) - 1;

const holdsMail = ({ flags }) => !flags.has('\\Noselect') && !flags.has('\\NonExistent');

/** Selects a folder, and gives its `{folder, uidValidity}`. With `uidValidity`, it must not have been renumbered. */
export async function openFolder(client, { folder, uidValidity }) {
  found(/^\P{Cc}+$/u.test(folder));
  if (client.mailbox.path !== folder) {
    await client.mailboxOpen(folder).catch((error) => {
      throw isRefusal(error) ? new Problem('not_found') : error;
    });
  }
  const opened = { folder: client.mailbox.path, uidValidity: String(client.mailbox.uidValidity) };
  found(uidValidity === undefined || uidValidity === opened.uidValidity);
  return opened;
}

/** The path of the folder with a role such as `Sent`, which is made if the mailbox has none. */
export async function folderWithRole(client, role) {
  const folders = await client.list();
  const pathOf = (wanted) => folders.find(({ specialUse }) => specialUse === `\\${wanted}`)?.path;
  // Gmail archives into All Mail.
  return pathOf(role) ?? (role === 'Archive' ? pathOf('All') : undefined) ?? (await client.mailboxCreate(role)).path;
}

export const listFolders = (services, actor) =>
  withImap(services, actor, async (client) => {
    const folders = await client.list({ statusQuery: { messages: true, unseen: true } });
    const items = folders
      .filter(holdsMail)
      .sort((a, b) => rankOf(a) - rankOf(b) || a.path.localeCompare(b.path))
      .map((folder) => ({
        id: folder.path,
        name: folder.name,
        parents: folder.parent,
        role: ROLES[rankOf(folder)]?.toLowerCase() ?? null,
        total: folder.status?.messages ?? 0,
        unread: folder.status?.unseen ?? 0,
      }));
    return { items, nextCursor: null };
  });

/** `state` changes whenever a mail enters or leaves the inbox. */
export const countUnread = (services, actor) =>
  withImap(services, actor, async (client) => {
    const { unseen, uidNext, messages } = accepted(
      await client.status('INBOX', { unseen: true, uidNext: true, messages: true }),
    );
    return { unread: unseen, state: `${uidNext}-${messages}` };
  });
