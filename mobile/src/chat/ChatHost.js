export const ChatHost = () => null;
