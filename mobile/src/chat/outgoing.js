import { bodyFor, excerptOf } from '@inro/rules/chat.js';
import { fileKindOf } from '@inro/rules/files.js';

/** What the chat client sends for typed text, with the file that is attached and the message that it answers. */
export const outgoingMessage = ({ roomId, text = '', file, original }) => ({
  roomId,
  body: bodyFor(text.trim(), file),
  ...(file && { file, kind: fileKindOf(file) === 'image' ? 'inlineImage' : 'file' }),
  ...(original && { replyTo: original.id, quote: excerptOf(original) }),
});
