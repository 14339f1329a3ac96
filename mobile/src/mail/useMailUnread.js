export const useMailUnread = () => 0;
