import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { makeStyles } from '../../theme/index.js';
import { EventBlock } from './EventBlock.js';
import { layOutDays } from './layout.js';
import { HOUR_LABEL_WIDTH, share } from './measures.js';

const LANE_HEIGHT = 30;

export function AllDayLanes({ days, events }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bars = layOutDays(events, days);
  if (bars.length === 0) return null;
  return (
    <View style={styles.band}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="meta" tone="secondary" centered allowFontScaling={false} style={styles.label}>
          {t('calendar.allDay')}
        </Text>
        <View
          style={[
            styles.lanes,
            days.length === 1 && styles.inset,
            { height: LANE_HEIGHT * Math.max(...bars.map(({ lanes }) => lanes)) },
          ]}
        >
          {bars.map(({ event, start, end, lane }) => (
            <EventBlock
              key={event.id}
              event={event}
              narrow={days.length > 1}
              place={{
                top: lane * LANE_HEIGHT,
                height: LANE_HEIGHT,
                left: share(start, days.length),
                width: share(end - start, days.length),
              }}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  band: { maxHeight: 3.8 * LANE_HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flexDirection: 'row', paddingVertical: 7 },
  label: { width: HOUR_LABEL_WIDTH, marginTop: 7 },
  lanes: { flex: 1 },
  inset: { marginRight: space.gutter },
}));
