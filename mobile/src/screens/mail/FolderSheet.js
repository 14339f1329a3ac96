import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge.js';
import { Icon } from '../../components/Icon.js';
import { QueryView } from '../../components/QueryView.js';
import { Sheet, SheetAction } from '../../components/Sheet.js';
import { INBOX, useFolders } from './useFolders.js';

const placeOf = ({ role, parents }) => !role && parents.filter((name) => name !== INBOX.id).join(' / ');

/** Picks a folder and closes. Children are further actions below the folders. */
export function FolderSheet({ title, currentId, isOffered = () => true, onChoose, onClose, children }) {
  const { t } = useTranslation();
  const { query, folders } = useFolders();
  const renderFolder = (folder) => (
    <SheetAction
      key={folder.id}
      icon={folder.icon}
      label={folder.title}
      aria-label={folder.unread ? t('common.withUnread', { name: folder.title, count: folder.unread }) : folder.title}
      hint={placeOf(folder)}
      trailing={
        <>
          {folder.id === currentId && <Icon name="check" tone="accent" />}
          <Badge count={folder.unread} fill="primary" />
        </>
      }
      onPress={() => {
        onClose();
        onChoose(folder);
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={query}>{() => folders.filter(isOffered).map(renderFolder)}</QueryView>
      {children}
    </Sheet>
  );
}
