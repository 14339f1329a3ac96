import { SECOND } from '@inro/rules/limits.js';
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../components/Avatar.js';
import { IconButton } from '../components/IconButton.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { useUser } from '../session/context.js';
import { makeStyles } from '../theme/index.js';
import { motion } from '../theme/tokens.js';
import { afterEvent } from './client/messages.js';
import { mentionsName } from './richText.js';
import { useRoom } from './useChat.js';
import { useSocketEvent } from './useSocketEvent.js';
import { previewOf } from './wording.js';

const SHOWN_MS = 5 * SECOND;

/** The latest message for a room that is not on screen, for a few seconds. */
function useArrival(userId) {
  const pathname = usePathname();
  const [arrival, setArrival] = useState(null);
  const isOnScreen = ({ roomId }) => pathname === '/chat' || pathname === `/chat/${roomId}`;
  const follow = (event) =>
    setArrival((held) => (held?.id === (event.messageId ?? event.message.id) && afterEvent(held, event)) || held);

  useSocketEvent('message', ({ message }) => message.senderId === userId || isOnScreen(message) || setArrival(message));
  useSocketEvent('edited', follow);
  useSocketEvent('deleted', follow);
  useEffect(() => {
    const timer = arrival && setTimeout(() => setArrival(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [arrival]);
  return [arrival && !arrival.deleted && !isOnScreen(arrival) ? arrival : null, () => setArrival(null)];
}

/** A muted room shows a banner only for a mention. */
export function MessageBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const user = useUser();
  const [message, dismiss] = useArrival(user.id);
  const room = useRoom(message?.roomId);
  if (!room || (room.muted && !mentionsName(message.body, user.displayName))) return null;

  function open() {
    dismiss();
    router.push(`/chat/${room.id}`);
  }
  return (
    <Animated.View role="alert" entering={FadeInUp.duration(motion.expand)} style={[styles.banner, { marginTop: top }]}>
      <Touchable onPress={open} style={styles.message}>
        <Avatar name={room.title} size={38} />
        <View style={styles.words}>
          <Text bold numberOfLines={1}>
            {room.title}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {previewOf(t, room, message, user.id)}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" tone="secondary" label={t('chat.dismiss')} onPress={dismiss} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  banner: {
    position: 'absolute',
    top: 4,
    left: space.gutter,
    right: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  words: { flex: 1 },
}));
