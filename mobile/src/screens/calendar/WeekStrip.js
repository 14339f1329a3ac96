import { format as formatDate } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useFormat } from '../../i18n/useFormat.js';
import { makeStyles } from '../../theme/index.js';
import { GRID_TEXT_SCALE, HOUR_LABEL_WIDTH } from './measures.js';
import { Swipe } from './Swipe.js';

/** The dates of a week. With `overColumns` they head the columns of the week view. */
export function WeekStrip({ days, chosen, now, overColumns, onChoose, onTurn }) {
  const styles = useStyles();
  const { locale, longDate } = useFormat();
  return (
    <View style={[styles.strip, overColumns && styles.overColumns]}>
      <Swipe onTurn={onTurn} style={styles.days}>
        {days.map((day) => {
          const isToday = isSameDay(day, now);
          const isFilled = overColumns ? isToday : isSameDay(day, chosen);
          return (
            <View key={+day} style={styles.day}>
              <Text aria-hidden variant="meta" tone="secondary" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
                {formatDate(day, 'EEEEE', { locale })}
              </Text>
              <Touchable
                label={longDate(day)}
                aria-current={isFilled && 'date'}
                onPress={() => onChoose(day)}
                style={styles.target}
              >
                <View style={[styles.circle, isToday && styles.today, isFilled && styles.filled]}>
                  <Text
                    bold
                    tone={isFilled ? 'onFill' : isToday ? 'accent' : 'text'}
                    maxFontSizeMultiplier={GRID_TEXT_SCALE}
                  >
                    {day.getDate()}
                  </Text>
                </View>
              </Touchable>
            </View>
          );
        })}
      </Swipe>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  strip: { marginHorizontal: space.gutter, marginTop: 8, marginBottom: 4, overflow: 'hidden' },
  overColumns: { marginLeft: space.gutter + HOUR_LABEL_WIDTH },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  target: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', minHeight: size.touch },
  circle: { width: 35, height: 35, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  today: { backgroundColor: colors.selected },
  filled: { backgroundColor: colors.primary },
}));
