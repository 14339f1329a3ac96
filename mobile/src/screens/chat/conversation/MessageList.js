import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { describeError } from '../../../api/errors.js';
import { useApiMutation } from '../../../api/hooks.js';
import { reachesLatest } from '../../../chat/rows.js';
import { useChat, useRoomUnread } from '../../../chat/useChat.js';
import { Badge } from '../../../components/Badge.js';
import { Banner } from '../../../components/Banner.js';
import { IconButton } from '../../../components/IconButton.js';
import { StateMessage } from '../../../components/StateMessage.js';
import { makeStyles } from '../../../theme/index.js';
import { MessageRow } from './MessageRow.js';
import { useMarkRead } from './useMarkRead.js';

const ON_SCREEN = { itemVisiblePercentThreshold: 1, minimumViewTime: 80 };
const keyOf = (row) => row.key;
const kindOf = (row) => row.message.kind ?? 'text';

function JumpToLatest({ roomId, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.jump}>
      <IconButton icon="chevron-double-down" tone="accent" label={t('chat.jumpToLatest')} onPress={onPress} />
      <Badge count={useRoomUnread(roomId)} fill="primary" style={styles.jumpBadge} />
    </View>
  );
}

/** How far down the conversation has been on screen, and whether its end is out of sight. */
function useReadingPlace() {
  const [furthest, setFurthest] = useState(0);
  const [isAway, setIsAway] = useState(false);
  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    const positions = viewableItems.map(({ item }) => item?.message.position ?? 0);
    setFurthest((before) => Math.max(before, ...positions));
  }, []);
  function onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
    setIsAway(contentSize.height - contentOffset.y > 1.25 * layoutMeasurement.height);
  }
  return { furthest, isAway, tracking: { viewabilityConfig: ON_SCREEN, onViewableItemsChanged, onScroll } };
}

export function MessageList({ room, timeline, rows, listRef, highlighted, jumpTo, jumpToLatest, onHold }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const chat = useChat();
  const { messages, anchor } = timeline;
  const { furthest, isAway, tracking } = useReadingPlace();
  useMarkRead(room, furthest);

  const older = useApiMutation(() => chat.loadOlder(room.id));
  const newer = useApiMutation(() => chat.loadNewer(room.id));
  const failed = [older, newer].find(({ isError }) => isError);
  const hasOlder = messages[0]?.position > 1;
  const isAtLatest = reachesLatest(room, messages);
  // The message before the anchor gives it some context.
  const [firstIndex] = useState(() => anchor && Math.max(0, Math.min(anchor - messages[0]?.position, rows.length) - 1));

  if (rows.length === 0) {
    return (
      <View style={styles.backdrop}>
        <StateMessage icon="hand-wave-outline" title={t('chat.noMessages')} hint={t('chat.noMessagesHint')} />
      </View>
    );
  }

  const renderItem = ({ item: { key, ...row } }) => (
    <MessageRow
      {...row}
      isHighlighted={Boolean(highlighted) && row.message.position === highlighted}
      onHold={() => onHold(key)}
      onJump={jumpTo}
    />
  );
  return (
    <View style={styles.backdrop}>
      <FlashList
        ref={listRef}
        role="log"
        aria-label={t('chat.messages')}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderItem}
        initialScrollIndex={firstIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: isAtLatest ? 0.25 : undefined,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={() => hasOlder && !older.isPending && older.mutate()}
        onStartReachedThreshold={0.75}
        onEndReached={() => !isAtLatest && !newer.isPending && newer.mutate()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...tracking}
      />
      <View style={styles.notice}>
        {older.isPending && <ActivityIndicator aria-label={t('common.loading')} />}
        {failed && (
          <Banner
            kind="error"
            message={describeError(t, failed.error)}
            action={{ label: t('common.retry'), onPress: () => failed.mutate() }}
          />
        )}
      </View>
      {(isAway || !isAtLatest) && <JumpToLatest roomId={room.id} onPress={jumpToLatest} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  backdrop: { flex: 1, backgroundColor: colors.chatBackdrop, overflow: 'hidden' },
  content: { paddingBottom: 6 },
  notice: { position: 'absolute', top: space.gutter, left: space.gutter, right: space.gutter },
  jump: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  jumpBadge: { position: 'absolute', top: -10, alignSelf: 'center', pointerEvents: 'none' },
}));
