import { DAY } from '@inro/rules/limits.js';
import { startOfWallDay, wallDate, wallPeriods, windowsOn } from '@inro/rules/usageHours.js';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { makeStyles } from '../../theme/index.js';

const NAME_WIDTH = 38;
const HOURS_WIDTH = 96;

const shareOfDay = (ms) => `${(100 * ms) / DAY}%`;

function DayLine({ policy, day, wallNow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const isToday = day === startOfWallDay(wallNow);
  const periods = wallPeriods(policy, day, day + DAY);
  const windows = windowsOn(policy, day).map(({ start, end }) => `${start}–${end}`);
  const withoutWindows = t(periods.length > 0 ? 'policy.hours.overnight' : 'policy.hours.closed');
  return (
    <View accessible style={styles.line}>
      <Text variant="caption" bold={isToday} style={{ width: NAME_WIDTH * fontScale }}>
        {format.weekday(parseISO(wallDate(day)))}
      </Text>
      <View style={styles.track}>
        {periods.map(({ start, end }) => (
          <View key={start} style={[styles.open, { left: shareOfDay(start - day), width: shareOfDay(end - start) }]} />
        ))}
        {isToday && <View style={[styles.now, { left: shareOfDay(wallNow - day) }]} />}
      </View>
      <Text
        variant="caption"
        tone="secondary"
        bold={isToday}
        style={[styles.hours, { width: HOURS_WIDTH * fontScale }]}
      >
        {windows.join('\n') || withoutWindows}
      </Text>
    </View>
  );
}

/** Monday to Sunday around `wallNow`, as the clock in the policy's zone shows them. */
export function WeekChart({ policy, wallNow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const monday = startOfWallDay(wallNow) - ((new Date(wallNow).getUTCDay() + 6) % 7) * DAY;
  const days = Array.from({ length: 7 }, (_, position) => monday + position * DAY);
  return (
    <Card padded>
      <Text variant="meta" tone="secondary" style={styles.heading}>
        {t('policy.hours.thisWeek', { zone: policy.timezone.replaceAll('_', ' ') })}
      </Text>
      <View style={styles.lines}>
        {days.map((day) => (
          <DayLine key={day} policy={policy} day={day} wallNow={wallNow} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  heading: { textTransform: 'uppercase' },
  lines: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  track: { flex: 1, height: 10, borderRadius: radius.round, backgroundColor: colors.inset },
  open: { position: 'absolute', height: '100%', borderRadius: radius.round, backgroundColor: colors.primary },
  now: {
    position: 'absolute',
    top: -3,
    width: 3,
    height: 16,
    marginLeft: -1,
    borderRadius: radius.round,
    backgroundColor: colors.error,
  },
  hours: { textAlign: 'right' },
}));
