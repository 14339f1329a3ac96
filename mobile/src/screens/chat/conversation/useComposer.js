import { isValidBody } from '@inro/rules/chat.js';
import { useState } from 'react';
import { useApiMutation } from '../../../api/hooks.js';
import { outgoingMessage } from '../../../chat/outgoing.js';
import { useChat, useReportFailure } from '../../../chat/useChat.js';
import { useDraft } from './useDraft.js';

/** A new message: its `text`, its `file`, and `submit` once it `isReady`. */
export function useNewMessage({ room, original, onDone }) {
  const chat = useChat();
  const [text, setText] = useDraft(room);
  const [file, setFile] = useState(null);
  const message = outgoingMessage({ roomId: room.id, text, file, original });
  return {
    text,
    file,
    setFile,
    isReady: isValidBody(message.body),
    change(typed) {
      setText(typed);
      if (typed) chat.announceTyping(room.id);
    },
    submit() {
      chat.send(message);
      setText('');
      setFile(null);
      onDone();
    },
  };
}

/** A correction of `message`, in the same shape. The draft of a new message waits meanwhile, untouched. */
export function useCorrection({ message, onDone }) {
  const chat = useChat();
  const [typed, setTyped] = useState(null);
  function end() {
    setTyped(null);
    onDone();
  }
  const saving = useApiMutation((_http, body) => chat.edit(message.id, body), {
    onSuccess: end,
    onError: useReportFailure(),
  });
  if (!message) return null;

  const caption = message.body === message.file?.name ? '' : message.body;
  const text = typed?.id === message.id ? typed.text : caption;
  const { body } = outgoingMessage({ text, file: message.file });
  return {
    text,
    isChanged: text !== caption,
    isReady: isValidBody(body) && !saving.isPending,
    change: (next) => setTyped({ id: message.id, text: next }),
    submit: () => (body === message.body ? end() : saving.mutate(body)),
    cancel: end,
  };
}
