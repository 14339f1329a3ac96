import { isSameDay } from 'date-fns/isSameDay';
import { useRef, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useBottomClearance } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { makeStyles } from '../../theme/index.js';
import { AllDayLanes } from './AllDayLanes.js';
import { DayColumn } from './DayColumn.js';
import { GRID_TEXT_SCALE, HOUR_HEIGHT, HOUR_LABEL_WIDTH, HOURS } from './measures.js';
import { Swipe } from './Swipe.js';

const MORNING = 8;
const HOURS_IN_SIGHT = 5;
const HEAD_ROOM = 16;

/** The morning, unless that would leave the present out of sight. */
function openingHour(days, now) {
  const hour = new Date(now).getHours();
  const showsToday = days.some((day) => isSameDay(day, now));
  return showsToday && (hour < MORNING || hour >= MORNING + HOURS_IN_SIGHT) ? Math.max(0, hour - 2) : MORNING;
}

export function HourGrid({ days, events, now, onTurn, onCreate, onRefresh, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const scroller = useRef(null);
  const [pulled, setPulled] = useState(false);

  function refresh() {
    setPulled(true);
    onRefresh().finally(() => setPulled(false));
  }

  return (
    <View style={styles.card}>
      <AllDayLanes days={days} events={events} />
      <ScrollView
        ref={scroller}
        onContentSizeChange={() =>
          scroller.current?.scrollTo({ y: openingHour(days, now) * HOUR_HEIGHT, animated: false })
        }
        refreshControl={<RefreshControl refreshing={pulled} onRefresh={refresh} />}
        contentContainerStyle={{ paddingTop: HEAD_ROOM, paddingBottom }}
      >
        {HOURS.map((hour) => (
          <View key={hour} aria-hidden style={styles.hour}>
            <Text variant="meta" tone="secondary" centered maxFontSizeMultiplier={GRID_TEXT_SCALE} style={styles.label}>
              {`${String(hour).padStart(2, '0')}:00`}
            </Text>
            <View style={styles.line} />
          </View>
        ))}
        <View style={styles.stage}>
          <Swipe onTurn={onTurn} style={styles.columns}>
            {days.map((day) => (
              <DayColumn key={+day} day={day} events={events} now={now} narrow={days.length > 1} onCreate={onCreate} />
            ))}
          </Swipe>
        </View>
      </ScrollView>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  card: {
    flex: 1,
    marginHorizontal: space.gutter,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.softBorder,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  hour: { flexDirection: 'row', height: HOUR_HEIGHT },
  label: { width: HOUR_LABEL_WIDTH, marginTop: -type.meta.lineHeight / 2 },
  line: { flex: 1, height: 1, backgroundColor: colors.softBorder },
  stage: {
    position: 'absolute',
    top: HEAD_ROOM,
    left: HOUR_LABEL_WIDTH,
    right: 0,
    height: HOURS.length * HOUR_HEIGHT,
    overflow: 'hidden',
  },
  columns: { flex: 1, flexDirection: 'row' },
}));
