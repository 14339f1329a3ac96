import { searchMessages } from '../api/chat.js';
import { useApiList } from '../api/hooks.js';
import { useSocketEvent } from './useSocketEvent.js';

/** Results are never kept for later, and are fetched again when one changes, so a deleted message does not linger. */
export function useMessageSearch({ q, roomId }) {
  const search = useApiList(['chat', 'search'], searchMessages, { q, roomId }, { enabled: q !== '', gcTime: 0 });
  const refetchIfAny = (isAffected) => search.items.some(isAffected) && search.refetch();
  useSocketEvent('deleted', ({ messageId }) => refetchIfAny((hit) => hit.id === messageId));
  useSocketEvent('edited', ({ message }) => refetchIfAny((hit) => hit.id === message.id));
  useSocketEvent('room', (event) => refetchIfAny((hit) => hit.roomId === event.roomId));
  return search;
}
