import { useMemo } from 'react';
import { useApiList } from '../api/hooks.js';
import { inListOrder } from './client/state.js';
import { useChat, useChatState } from './useChat.js';

/** A list query of one's rooms. Its pages go into the chat client, whose events keep the `items` current. */
export function useRooms({ filter = 'all', q = '' } = {}, options) {
  const chat = useChat();
  const rooms = useChatState((state) => state.rooms);
  const unread = useChatState((state) => state.unread);
  const query = useApiList(['chat', 'rooms'], (_http, input) => chat.loadRooms(input), { filter, q }, options);

  const items = useMemo(() => {
    const held = q ? query.items.flatMap(({ id }) => rooms[id] ?? []) : Object.values(rooms);
    const passes = (room) => (filter === 'unread' ? unread[room.id]?.count > 0 : [room.kind, 'all'].includes(filter));
    return inListOrder(held.filter(passes));
  }, [q, query.items, rooms, unread, filter]);
  return { ...query, items };
}
