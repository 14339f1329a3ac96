import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRoomUnread } from './useChat.js';
import { previewOf } from './wording.js';
import { Avatar } from '../components/Avatar.js';
import { Badge } from '../components/Badge.js';
import { Icon } from '../components/Icon.js';
import { Row } from '../components/Row.js';
import { Text } from '../components/Text.js';
import { useFormat } from '../i18n/useFormat.js';
import { useUser } from '../session/context.js';
import { useTypingLine } from './useTypingLine.js';

function useSecondLine(room, unread) {
  const { t } = useTranslation();
  const user = useUser();
  const typing = useTypingLine(room.id);
  if (typing) return { text: typing, tone: 'accent' };
  if (room.draft && !unread)
    return { text: t('chat.draft', { text: room.draft.replace(/\s+/g, ' ') }), tone: 'warning' };
  return { text: room.lastMessage ? previewOf(t, room, room.lastMessage, user.id) : t('chat.noMessages') };
}

export function RoomRow({ room, onLongPress }) {
  const { t } = useTranslation();
  const unread = useRoomUnread(room.id);
  const { text, tone = 'secondary' } = useSecondLine(room, unread);
  const time = useFormat().recent(room.lastMessageAt);
  return (
    <Row
      leading={<Avatar name={room.title} size={52} />}
      onPress={() => router.push(`/chat/${room.id}`)}
      onLongPress={onLongPress}
    >
      <View style={styles.line}>
        <View style={styles.name}>
          <Text bold numberOfLines={1} style={styles.title}>
            {room.title}
          </Text>
          {room.muted && <Icon name="bell-off-outline" label={t('chat.muted')} size={15} tone="secondary" />}
        </View>
        <Text variant="meta" tone="secondary">
          {time}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" tone={tone} numberOfLines={1} style={styles.preview}>
          {text}
        </Text>
        {room.pinned && <Icon name="pin-outline" label={t('chat.pinned')} size={16} tone="secondary" />}
        <Badge count={unread} label={t('chat.unreadCount', { count: unread })} fill="primary" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 23 },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
  preview: { flex: 1 },
});
