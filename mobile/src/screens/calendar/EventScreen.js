import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchEvent } from '../../api/calendar.js';
import { describeError } from '../../api/errors.js';
import { useApiQuery } from '../../api/hooks.js';
import { useOpenLink } from '../../browser/useOpenLink.js';
import { withSpan } from '../../calendar/eventTimes.js';
import { dotted, useEventWords } from '../../calendar/useEventWords.js';
import { splitBody } from '../../chat/richText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryView } from '../../components/QueryView.js';
import { FactRow } from '../../components/Row.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useOnline } from '../../session/context.js';
import { makeStyles, tintFor, useTheme } from '../../theme/index.js';
import { Attendees, Invitation } from './EventPeople.js';
import { useEventActions } from './useEventActions.js';

function Summary({ event }) {
  const styles = useStyles();
  const { tints } = useTheme();
  const format = useFormat();
  const words = useEventWords();
  return (
    <View style={[styles.summary, { backgroundColor: tints[tintFor(event.title)] }]}>
      <Text variant="caption" tone="onFill">
        {format.longDate(event.from)}
      </Text>
      <Text role="heading" aria-level={2} variant="title" tone="onFill" selectable>
        {words.title(event)}
      </Text>
      <Text tone="onFill">{words.hours(event)}</Text>
    </View>
  );
}

function LinkedText({ text }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  return splitBody(text).map((piece, position) =>
    piece.link ? (
      <Text key={position} role="link" tone="accent" onPress={() => openLink(piece.link)} style={styles.link}>
        {piece.text}
      </Text>
    ) : (
      piece.text
    ),
  );
}

function Facts({ event: { location, notes, repeat, repeatUntil, repeatCount } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rule = dotted(
    repeat !== 'none' && t(`calendar.repeats.${repeat}`),
    repeatUntil && t('calendar.until', { date: format.shortDate(parseISO(repeatUntil)) }),
    repeatCount && t('calendar.times', { count: repeatCount }),
  );
  const facts = [
    ['map-marker-outline', t('calendar.location'), location],
    ['repeat', t('calendar.form.repeat'), rule],
    ['text', t('calendar.notes'), notes],
  ].filter(([, , text]) => text);
  if (facts.length === 0) return null;
  return (
    <Card>
      {facts.map(([icon, label, text]) => (
        <FactRow key={icon} icon={icon} label={label}>
          <LinkedText text={text} />
        </FactRow>
      ))}
    </Card>
  );
}

export function EventScreen() {
  const { t } = useTranslation();
  const query = useApiQuery(['calendar', 'event'], fetchEvent, useLocalSearchParams().eventId, { staleTime: 0 });
  const actions = useEventActions(query.data);
  const disabled = !useOnline() || actions.isBusy || query.isFetching;
  const canEdit = query.data?.writable && !query.data.response && !query.error;
  return (
    <Screen
      header={
        <Header title={t('calendar.event')} subtitle={query.data?.calendarName}>
          {canEdit && (
            <IconButton icon="pencil-outline" label={t('common.edit')} disabled={disabled} onPress={actions.edit} />
          )}
        </Header>
      }
    >
      {actions.error && <Banner inset kind="error" message={describeError(t, actions.error)} />}
      <QueryView query={query}>
        {(event) => (
          <ScrollBody>
            <Summary event={withSpan(event)} />
            {event.status === 'CANCELLED' ? (
              <Banner icon="calendar-remove-outline" message={t('calendar.cancelledNotice')} />
            ) : (
              event.response &&
              event.writable && <Invitation event={event} disabled={disabled} onRespond={actions.respond} />
            )}
            <Facts event={event} />
            <Attendees event={event} />
            {event.writable && (
              <Button
                kind="danger"
                icon="trash-can-outline"
                label={t('calendar.deleteEvent')}
                disabled={disabled}
                onPress={actions.remove}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
      {actions.sheet}
    </Screen>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  link: { textDecorationLine: 'underline' },
  summary: { gap: 4, padding: space.sheet, borderRadius: radius.card },
}));
