import { useTranslation } from 'react-i18next';
import { useChatState } from '../../../chat/useChat.js';
import { Avatar } from '../../../components/Avatar.js';
import { Header } from '../../../components/Header.js';
import { useTypingLine } from '../../../chat/useTypingLine.js';

export function RoomHeader({ room, children }) {
  const { t } = useTranslation();
  const connected = useChatState((state) => state.connected);
  const typing = useTypingLine(room.id);
  const size = room.kind === 'group' && t('chat.memberCount', { count: room.memberCount });
  const subtitle = connected ? [size, typing].filter(Boolean).join(' · ') : t('chat.connecting');
  return (
    <Header title={room.title} subtitle={subtitle} leading={<Avatar name={room.title} size={38} />}>
      {children}
    </Header>
  );
}
