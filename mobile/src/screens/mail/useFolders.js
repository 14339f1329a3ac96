import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks.js';
import { listMailFolders } from '../../api/mail.js';
import { mailKeys } from '../../mail/queryKeys.js';

export const INBOX = { id: 'INBOX', role: 'inbox' };

const ICONS = {
  inbox: 'inbox-outline',
  drafts: 'file-edit-outline',
  sent: 'send-outline',
  archive: 'archive-outline',
  all: 'email-multiple-outline',
  junk: 'alert-octagon-outline',
  trash: 'trash-can-outline',
};

/** The mailbox's folders, each with a `title` in the reader's language and an `icon`. */
export function useFolders() {
  const { t } = useTranslation();
  const query = useApiQuery(mailKeys.folders, listMailFolders);
  const folders = (query.data?.items ?? [INBOX]).map((folder) => ({
    ...folder,
    title: folder.role ? t(`mail.roles.${folder.role}`) : folder.name,
    icon: ICONS[folder.role] ?? 'folder-outline',
  }));
  return { query, folders, folderWithId: (id) => folders.find((folder) => folder.id === id) };
}
