export const shortName = (displayName) => displayName.split(/\s/)[0];

/** A message on one line, for a quote or a list. */
export function gistOf(t, { deleted, kind, body }) {
  if (deleted) return t('chat.deletedMessage');
  return kind === 'inlineImage' ? t('chat.photo') : body.replace(/\s+/g, ' ');
}

/** The gist, after its sender's name wherever the room's name does not give that away. */
export function previewOf(t, room, message, userId) {
  const text = gistOf(t, message);
  const isOwn = message.senderId === userId;
  if (message.deleted || (room.kind === 'direct' && !isOwn)) return text;
  return t('chat.said', { name: isOwn ? t('chat.you') : shortName(message.senderName), text });
}
