import { useEffect, useEffectEvent } from 'react';
import { useChat } from './useChat.js';

/** Calls `handler(event)` for each event of this type on the server's socket. */
export function useSocketEvent(type, handler) {
  const chat = useChat();
  const handle = useEffectEvent(handler);
  useEffect(() => chat.subscribe((event) => event.type === type && handle(event)), [chat, type]);
}
