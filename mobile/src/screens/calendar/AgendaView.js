import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOff, touchesDay } from '../../calendar/eventTimes.js';
import { openEvent, useEvents } from '../../calendar/useEvents.js';
import { dotted, useEventWords } from '../../calendar/useEventWords.js';
import { QueryList } from '../../components/QueryList.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { makeStyles, tintFor, useTheme } from '../../theme/index.js';
import { UnreadableEvents } from './UnreadableEvents.js';

const DAYS_AHEAD = 90;

/** An event has a row on each of its days, as far as the pages that have loaded reach. */
function toRows({ items, hasNextPage }, firstDay) {
  const days = Array.from({ length: DAYS_AHEAD }, (_, offset) => addDays(firstDay, offset));
  return days
    .filter((day, offset) => !hasNextPage || offset === 0 || +day <= items.at(-1).from)
    .flatMap((day) =>
      items
        .filter((event) => touchesDay(event, day))
        .map((event, position) => ({ id: `${+day} ${event.id}`, event, opensDay: position === 0 && day })),
    );
}

function AgendaRow({ event, opensDay }) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const format = useFormat();
  const words = useEventWords();
  return (
    <>
      {opensDay && (
        <Text role="heading" aria-level={2} variant="caption" bold style={styles.day}>
          {format.day(opensDay)}
        </Text>
      )}
      <Row
        label={words.spoken(event)}
        leading={
          <View style={[styles.bar, { backgroundColor: isOff(event) ? colors.border : tints[tintFor(event.title)] }]} />
        }
        title={words.title(event)}
        tone={isOff(event) ? 'secondary' : 'text'}
        subtitle={dotted(words.hours(event), event.location)}
        value={words.standing(event)}
        onPress={() => openEvent(event)}
      />
    </>
  );
}

export function AgendaView({ day }) {
  const { t } = useTranslation();
  const query = useEvents(day, addDays(day, DAYS_AHEAD));
  return (
    <>
      <UnreadableEvents count={query.unreadable} />
      <QueryList
        query={query}
        items={toRows(query, day)}
        renderRow={({ event, opensDay }) => <AgendaRow event={event} opensDay={opensDay} />}
        empty={{
          icon: 'calendar-blank-outline',
          title: t('calendar.empty'),
          hint: t('calendar.emptyHint', { days: DAYS_AHEAD }),
        }}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  day: { paddingHorizontal: space.card, paddingVertical: 8, backgroundColor: colors.inset },
  bar: { alignSelf: 'stretch', width: 5, borderRadius: radius.round },
}));
