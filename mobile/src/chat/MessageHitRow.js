import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { snippetOf } from './snippet.js';
import { shortName } from './wording.js';
import { Avatar } from '../components/Avatar.js';
import { Row } from '../components/Row.js';
import { Text } from '../components/Text.js';
import { useFormat } from '../i18n/useFormat.js';

const openHit = ({ roomId, position }) => router.push(`/chat/${roomId}?at=${position}`);

export function MessageHitRow({ hit, q, withRoom, onOpen = openHit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [before, match, after] = useMemo(() => snippetOf(hit.body, q), [hit.body, q]);
  const title = withRoom ? hit.roomTitle : hit.senderName;
  return (
    <Row leading={<Avatar name={title} size={withRoom ? 52 : 44} />} onPress={() => onOpen(hit)}>
      <View style={styles.line}>
        <Text bold numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="meta" tone="secondary">
          {format.recent(hit.createdAt)}
        </Text>
      </View>
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {withRoom ? t('chat.said', { name: shortName(hit.senderName), text: before }) : before}
        <Text variant="caption" tone="accent" bold>
          {match}
        </Text>
        {after}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: 6 }, title: { flex: 1 } });
