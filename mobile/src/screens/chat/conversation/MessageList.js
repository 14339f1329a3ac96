import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { describeError } from '../../../api/errors.js';
import { reachesLatest } from '../../../chat/rows.js';
import { useRoomUnread } from '../../../chat/useChat.js';
import { Badge } from '../../../components/Badge.js';
import { Banner } from '../../../components/Banner.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListCell } from '../../../components/ListCell.js';
import { StateMessage } from '../../../components/StateMessage.js';
import { makeStyles } from '../../../theme/index.js';
import { MessageRow } from './MessageRow.js';
import { useMarkRead } from './useMarkRead.js';
import { usePaging } from './usePaging.js';
import { useReadingPlace } from './useReadingPlace.js';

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

export function MessageList({ room, timeline, rows, listRef, highlighted, isJumping, jumpTo, jumpToLatest, onHold }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { messages, anchor } = timeline;
  const { top, bottom, isAway, listProps } = useReadingPlace();
  const { older, newer } = usePaging({ room, messages, top, bottom, isJumping });
  useMarkRead(room, bottom);

  const failed = [older, newer].find(({ isError }) => isError);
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
        CellRendererComponent={ListCell}
        initialScrollIndex={firstIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: isAtLatest ? 0.25 : undefined,
          animateAutoScrollToBottom: false,
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
      <View style={styles.notice}>
        {older.isFetching && <ActivityIndicator aria-label={t('common.loading')} />}
        {failed && (
          <Banner
            kind="error"
            message={describeError(t, failed.error)}
            action={{ label: t('common.retry'), onPress: () => failed.refetch() }}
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
