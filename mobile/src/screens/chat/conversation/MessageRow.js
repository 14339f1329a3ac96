import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useChat } from '../../../chat/useChat.js';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { useOnline } from '../../../session/context.js';
import { makeStyles } from '../../../theme/index.js';
import { Attachment } from './Attachment.js';
import { MessageBody } from './MessageBody.js';
import { Quote } from './Quote.js';

function RetryLine({ message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const chat = useChat();
  return (
    <Touchable disabled={!useOnline()} onPress={() => chat.retry(message)} style={styles.retry}>
      <Icon name="refresh" size={16} tone="error" />
      <Text variant="caption" bold tone="error">
        {t('chat.notSentRetry')}
      </Text>
    </Touchable>
  );
}

/** A bubble and the dividers above it. Only one's own messages have a `status`. */
export function MessageRow({ message, startsDay, unreadFromHere, namesSender, status, isHighlighted, onHold, onJump }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { quote } = message;
  return (
    <View>
      {startsDay && (
        <Text role="heading" aria-level={2} variant="meta" tone="secondary" bold style={styles.day}>
          {format.day(message.createdAt)}
        </Text>
      )}
      {unreadFromHere > 0 && (
        <View style={styles.unread}>
          <View style={styles.rule} />
          <Text variant="meta" tone="accent" bold>
            {t('chat.unreadCount', { count: unreadFromHere })}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <View style={[styles.line, status && styles.ownLine, isHighlighted && styles.highlighted]}>
        <Pressable
          role="article"
          accessible={false}
          onLongPress={onHold}
          style={({ pressed }) => [styles.bubble, status ? styles.own : styles.other, pressed && styles.pressed]}
        >
          {namesSender && (
            <Text variant="caption" tone="accent" bold numberOfLines={1}>
              {message.senderName}
            </Text>
          )}
          {quote && (
            <Touchable
              accessibilityHint={t('chat.jumpToQuote')}
              onPress={() => onJump(quote.position)}
              onLongPress={onHold}
            >
              <Quote title={quote.senderName} message={quote} />
            </Touchable>
          )}
          {message.file && <Attachment message={message} onLongPress={onHold} />}
          <MessageBody message={message} status={status} onHold={onHold} />
        </Pressable>
        {status === 'failed' && <RetryLine message={message} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  day: {
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: 4,
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: radius.bubble,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  unread: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: space.gutter, paddingVertical: 3 },
  rule: { flex: 1, height: 1, backgroundColor: colors.selectedBorder },
  line: { alignItems: 'flex-start', paddingHorizontal: space.gutter, paddingVertical: 3 },
  ownLine: { alignItems: 'flex-end' },
  highlighted: { backgroundColor: colors.selectedBorder },
  bubble: { gap: 3, maxWidth: '86%', paddingHorizontal: 10, paddingVertical: 7, borderRadius: radius.bubble },
  own: { borderBottomRightRadius: radius.tail, backgroundColor: colors.ownBubble },
  other: { borderBottomLeftRadius: radius.tail, backgroundColor: colors.otherBubble },
  pressed: { opacity: 0.8 },
  retry: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: size.touch },
}));
