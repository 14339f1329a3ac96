import { useCallback, useEffect, useRef, useState } from 'react';
import { useChat } from '../../../chat/useChat.js';
import { useDevice } from '../../../session/context.js';

const SAVE_EVERY_MS = 800;

/** The composer's text, kept on the server while it is typed: a wipe can come at any moment and leaves nothing here. */
export function useDraft({ id: roomId, draft }) {
  const chat = useChat();
  const { appState } = useDevice();
  const [text, setText] = useState(draft);
  const sync = useRef({ typed: draft, saved: draft, isSaving: false });

  // One request at a time, so that an older text never lands after a newer one.
  const save = useCallback(async () => {
    const state = sync.current;
    if (state.isSaving) return;
    state.isSaving = true;
    try {
      while (state.saved !== state.typed) {
        const { typed } = state;
        await chat.changeSettings(roomId, { draft: typed.trim() && typed });
        state.saved = typed;
      }
    } catch {
      // The text is still in the composer, and the next tick tries again.
    }
    state.isSaving = false;
  }, [chat, roomId]);

  useEffect(() => {
    const ticks = setInterval(save, SAVE_EVERY_MS);
    const unsubscribe = appState.subscribe(save);
    return () => {
      clearInterval(ticks);
      unsubscribe();
      save();
    };
  }, [appState, save]);

  function change(typed) {
    sync.current.typed = typed;
    setText(typed);
    if (!typed) save();
  }
  return [text, change];
}
