import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useChat, useChatState } from '../../../chat/useChat.js';
import { useDevice } from '../../../session/context.js';

/** Marks a room as read up to `position`, as long as someone can be looking at it. */
export function useMarkRead(room, position) {
  const chat = useChat();
  const { appState } = useDevice();
  const isActive = useSyncExternalStore(appState.subscribe, appState.current) === 'active';
  const isFocused = useIsFocused();
  const connected = useChatState((state) => state.connected);
  const [furthest, setFurthest] = useState(position);
  if (position > furthest) setFurthest(position);
  const isDue = isActive && isFocused && connected && furthest > room.readPosition;
  useEffect(() => {
    if (isDue) chat.markRead(room.id, furthest);
  }, [chat, room.id, furthest, isDue]);
}
