import { SECOND } from '@inro/rules/limits.js';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useChat, useReportFailure } from '../../../chat/useChat.js';

const HIGHLIGHT_MS = 2.5 * SECOND;

/** Moves about a conversation: by scrolling if the message is in the list, and else by loading a new run around it. */
export function useJumps({ room, rows, sought }) {
  const chat = useChat();
  const report = useReportFailure();
  const animated = !useReducedMotion();
  const listRef = useRef(null);
  const [highlighted, setHighlighted] = useState(sought);
  const [isJumping, setIsJumping] = useState(false);
  const indexOf = (position) => rows.findIndex(({ message }) => message.position === position);

  useEffect(() => {
    const timer = highlighted && setTimeout(() => setHighlighted(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlighted]);

  async function jumpTo(position) {
    const index = indexOf(position);
    setIsJumping(true);
    if (index < 0) await chat.show(room.id, position).catch(report);
    else await listRef.current.scrollToIndex({ index, viewPosition: 0.3, animated });
    setIsJumping(false);
    setHighlighted(position);
  }

  function jumpToLatest() {
    if (room.lastPosition > 0 && indexOf(room.lastPosition) < 0) chat.show(room.id).catch(report);
    // After the next frame, so that a message that was just sent is in the list.
    else requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated }));
  }

  return { listRef, highlighted, isJumping, jumpTo, jumpToLatest };
}
