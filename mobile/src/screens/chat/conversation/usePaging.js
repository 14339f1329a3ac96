import { useApiQuery } from '../../../api/hooks.js';
import { reachesLatest } from '../../../chat/rows.js';
import { useChat } from '../../../chat/useChat.js';

const MESSAGES_AHEAD = 12;

/** Queries that extend a run of messages at either end, shortly before the reader gets there. */
export function usePaging({ room, messages, top, bottom, isJumping }) {
  const chat = useChat();
  const [first, last] = [messages[0]?.position ?? 1, messages.at(-1)?.position ?? 0];
  const when = (isWanted) => ({ enabled: isWanted && !isJumping, gcTime: 0 });
  const wantsOlder = first > 1 && top - first < MESSAGES_AHEAD;
  const wantsNewer = !reachesLatest(room, messages) && last - bottom < MESSAGES_AHEAD;
  return {
    older: useApiQuery(['conversation', room.id, 'before'], () => chat.loadOlder(room.id), first, when(wantsOlder)),
    newer: useApiQuery(['conversation', room.id, 'after'], () => chat.loadNewer(room.id), last, when(wantsNewer)),
  };
}
