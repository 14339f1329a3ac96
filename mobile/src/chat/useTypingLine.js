import { useTranslation } from 'react-i18next';
import { useChatState } from './useChat.js';
import { shortName } from './wording.js';

/** Who is typing in a room, as a phrase, or null. */
export function useTypingLine(roomId) {
  const { t } = useTranslation();
  const names = Object.values(useChatState(({ typing }) => typing[roomId]) ?? {});
  if (names.length === 0) return null;
  return names.length === 1 ? t('chat.typing', { name: shortName(names[0]) }) : t('chat.severalTyping');
}
