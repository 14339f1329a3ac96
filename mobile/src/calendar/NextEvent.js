import { HOUR, MINUTE } from '@inro/rules/limits.js';
import { enabledConnectors } from '@inro/rules/connectors.js';
import { keepPreviousData } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { useFormat } from '../i18n/useFormat.js';
import { usePolicy } from '../session/context.js';
import { useNow } from '../session/useNow.js';
import { fillsDays, isOff } from './eventTimes.js';
import { openEvent, useEvents } from './useEvents.js';
import { dotted, useEventWords } from './useEventWords.js';

const DAYS_AHEAD = 14;

const Lines = ({ lead, title, detail, onPress }) => (
  <Touchable onPress={onPress} style={styles.lines}>
    <Text variant="meta" tone="onFill" style={styles.lead}>
      {lead}
    </Text>
    <Text variant="section" tone="onFill" numberOfLines={2}>
      {title}
    </Text>
    <Text variant="caption" tone="onFill" numberOfLines={2}>
      {detail}
    </Text>
  </Touchable>
);

function stateOf({ data, error, isPaused }) {
  if (data) return 'free';
  if (error?.code === 'connector_not_connected') return 'notConnected';
  return error || isPaused ? 'failed' : 'loading';
}

function Upcoming() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEventWords();
  const now = useNow();
  const hour = startOfHour(now);
  const query = useEvents(hour, addDays(hour, DAYS_AHEAD), { placeholderData: keepPreviousData });
  const ahead = query.items.filter((event) => event.to > now && !isOff(event));
  const event = ahead.find((candidate) => !fillsDays(candidate)) ?? ahead[0];

  if (!event) {
    const state = stateOf(query);
    return (
      <Lines
        lead={t('calendar.next.lead')}
        title={t(`calendar.next.${state}`)}
        detail={state === 'loading' ? '' : t('calendar.next.open')}
        onPress={() => router.navigate('/calendar')}
      />
    );
  }
  const wait = event.from - now;
  const when =
    wait < HOUR ? t('calendar.next.inMinutes', { minutes: Math.ceil(wait / MINUTE) }) : format.day(event.from);
  const people = event.attendees.length > 1 && t('calendar.people', { count: event.attendees.length });
  return (
    <Lines
      lead={wait <= 0 ? t('calendar.next.now') : dotted(t('calendar.next.lead'), when)}
      title={words.title(event)}
      detail={dotted(words.hours(event), event.location, people)}
      onPress={() => openEvent(event)}
    />
  );
}

/** What is on now or next, for Home's hero card. */
export const NextEvent = () => enabledConnectors(usePolicy(), 'calendar').length > 0 && <Upcoming />;

const styles = StyleSheet.create({
  lines: { minHeight: 60 },
  lead: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
