import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { describeError } from '../api/errors.js';
import { makeStyles } from '../theme/index.js';
import { Banner } from './Banner.js';
import { ListCell } from './ListCell.js';
import { QueryView } from './QueryView.js';
import { useBottomClearance } from './Screen.js';
import { StateMessage } from './StateMessage.js';

const byId = (item) => item.id;

/**
 * A paged list of Rows, drawn as one card, with every state that a list has. `empty` is `{icon, title, hint}`,
 * and gives way to "No matches" while the list is `filtered`.
 */
export function QueryList({ query, items = query.items, renderRow, empty, filtered, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const [pulled, setPulled] = useState(false);
  const nothing = filtered ? { icon: 'magnify', title: t('common.noMatches'), hint: t('common.noMatchesHint') } : empty;
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());

  function refresh() {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  }

  function loadMore() {
    if (query.hasNextPage && !query.isError) query.fetchNextPage({ cancelRefetch: false });
  }

  const renderItem = ({ item, index }) => (
    <View style={[styles.slice, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
      <View style={index === 0 && styles.tucked}>{renderRow(item, index)}</View>
    </View>
  );

  return (
    <QueryView query={query}>
      {() => (
        <>
          {query.isError && (
            <Banner
              inset
              kind="error"
              message={describeError(t, query.error)}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          )}
          <FlashList
            data={items}
            keyExtractor={byId}
            renderItem={renderItem}
            CellRendererComponent={ListCell}
            onEndReached={loadMore}
            onRefresh={refresh}
            refreshing={pulled && !query.isPaused}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            ListEmptyComponent={<StateMessage {...nothing} />}
            ListFooterComponent={
              query.isFetchingNextPage ? (
                <ActivityIndicator aria-label={t('common.loading')} style={styles.more} />
              ) : null
            }
            {...props}
          />
        </>
      )}
    </QueryView>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  slice: {
    marginHorizontal: space.gutter,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.softBorder,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  tucked: { marginTop: -1 },
  more: { padding: space.sheet },
}));
