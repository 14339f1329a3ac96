export const useChatUnread = () => 0;
