import { useTranslation } from 'react-i18next';
import { QueryList } from '../../components/QueryList.js';
import { SearchField, useSearch } from '../../components/SearchField.js';
import { Sheet } from '../../components/Sheet.js';
import { StateMessage } from '../../components/StateMessage.js';
import { MessageHitRow } from '../../chat/MessageHitRow.js';
import { useMessageSearch } from '../../chat/useMessageSearch.js';

export function RoomSearchSheet({ roomId, onJump, onClose }) {
  const { t } = useTranslation();
  const { q, field } = useSearch();
  const hits = useMessageSearch({ q, roomId });
  function open({ position }) {
    onClose();
    onJump(position);
  }
  return (
    <Sheet tall title={t('chat.searchRoom')} onClose={onClose}>
      <SearchField autoFocus placeholder={t('chat.searchMessages')} {...field} />
      {q ? (
        <QueryList filtered query={hits} renderRow={(hit) => <MessageHitRow hit={hit} q={q} onOpen={open} />} />
      ) : (
        <StateMessage icon="text-search" title={t('chat.findMessage')} hint={t('chat.findMessageHint')} />
      )}
    </Sheet>
  );
}
