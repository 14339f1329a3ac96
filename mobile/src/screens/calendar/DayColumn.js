import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable.js';
import { useFormat } from '../../i18n/useFormat.js';
import { makeStyles } from '../../theme/index.js';
import { EventBlock } from './EventBlock.js';
import { layOutHours, minuteOfDay } from './layout.js';
import { heightOf, HOUR_HEIGHT, HOURS, share } from './measures.js';

/** One day's events. Unless it is `narrow`, a tap on a free hour starts an event there. */
export function DayColumn({ day, events, now, narrow, onCreate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={[styles.column, narrow && styles.ruled]}>
      <View style={[styles.column, !narrow && styles.inset]}>
        {!narrow &&
          HOURS.map((hour) => (
            <Touchable
              key={hour}
              label={t('calendar.newEventAt', { time: format.time(setHours(day, hour)) })}
              onPress={() => onCreate(setHours(day, hour))}
              style={styles.hour}
            />
          ))}
        {layOutHours(events, day).map(({ event, start, end, lane, lanes }) => (
          <EventBlock
            key={event.id}
            event={event}
            narrow={narrow}
            place={{
              top: heightOf(start),
              height: heightOf(end - start),
              left: share(lane, lanes),
              width: share(1, lanes),
            }}
          />
        ))}
      </View>
      {isSameDay(day, now) && (
        <View
          role="img"
          aria-label={t('calendar.nowLine', { time: format.time(now) })}
          style={[styles.now, { top: heightOf(minuteOfDay(now)) - 1 }]}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  column: { flex: 1 },
  inset: { marginRight: space.gutter },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.softBorder },
  hour: { height: HOUR_HEIGHT },
  now: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.error, pointerEvents: 'none' },
}));
