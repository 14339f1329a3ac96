import { totalUnread } from './client/state.js';
import { useChatState } from './useChat.js';

export const useChatUnread = () => useChatState(totalUnread);
