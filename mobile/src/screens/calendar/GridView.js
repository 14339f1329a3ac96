import { addDays } from 'date-fns/addDays';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { describeError } from '../../api/errors.js';
import { useEvents } from '../../calendar/useEvents.js';
import { Banner } from '../../components/Banner.js';
import { QueryView } from '../../components/QueryView.js';
import { HourGrid } from './HourGrid.js';
import { UnreadableEvents } from './UnreadableEvents.js';

/** The day and week views. Both load the whole `week`, so that a swipe to the next day waits for nothing. */
export function GridView({ week, ...grid }) {
  const { t } = useTranslation();
  const query = useEvents(week[0], addDays(week[0], week.length));
  const { data, error, hasNextPage, isFetching, isPaused, fetchNextPage, refetch } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }, [data, error, hasNextPage, isFetching, fetchNextPage]);

  if (!data && (error || isPaused)) return <QueryView query={query} />;
  const retry = { label: t('common.retry'), onPress: () => refetch() };
  return (
    <>
      {error && <Banner inset kind="error" message={describeError(t, error)} action={retry} />}
      <UnreadableEvents count={query.unreadable} />
      <HourGrid {...grid} events={query.items} onRefresh={refetch}>
        {(!data || query.isFetchingNextPage) && (
          <ActivityIndicator aria-label={t('common.loading')} style={styles.loading} />
        )}
      </HourGrid>
    </>
  );
}

const styles = StyleSheet.create({ loading: { position: 'absolute', top: 32, alignSelf: 'center' } });
