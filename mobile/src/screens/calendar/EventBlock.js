import { View } from 'react-native';
import { isOff } from '../../calendar/eventTimes.js';
import { openEvent } from '../../calendar/useEvents.js';
import { dotted, useEventWords } from '../../calendar/useEventWords.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { makeStyles, tintFor, useTheme } from '../../theme/index.js';
import { GRID_TEXT_SCALE } from './measures.js';

const FRAME = 10;
const WRAPS_ANYWHERE = /[\u2e80-\ud7ff]/;

/** A word a line, since a column of the week is too narrow to wrap without breaking words. */
function WholeWords({ title, lines, ...text }) {
  const wraps = WRAPS_ANYWHERE.test(title);
  return (wraps ? [title] : title.split(/\s+/, lines)).map((words, position) => (
    <Text key={position} {...text} numberOfLines={wraps ? lines : 1}>
      {words}
    </Text>
  ));
}

/** An event at its `place` in the grid. It is an outline until accepted, and struck out once it is off. */
export function EventBlock({ event, place, narrow }) {
  const styles = useStyles();
  const { colors, size, tints, type } = useTheme();
  const words = useEventWords();
  const tint = tints[tintFor(event.title)];
  const isOutline = Boolean(words.standing(event));
  const variant = narrow ? 'tiny' : 'meta';
  const lines = Math.max(1, Math.floor((place.height - FRAME) / type[variant].lineHeight));
  const hasDetail = !narrow && lines > 1;
  const reach = Math.max(0, size.touch - place.height) / 2;
  const text = { variant, tone: isOutline ? 'text' : 'onFill', maxFontSizeMultiplier: GRID_TEXT_SCALE };
  const titleText = { ...text, style: isOff(event) && styles.off };
  return (
    <Touchable
      label={words.spoken(event)}
      hitSlop={{ top: reach, bottom: reach }}
      onPress={() => openEvent(event)}
      style={[styles.place, narrow && styles.close, place]}
    >
      <View
        style={[
          styles.block,
          narrow && styles.narrow,
          lines === 1 && styles.oneLine,
          { borderColor: isOff(event) ? colors.border : tint, backgroundColor: isOutline ? colors.card : tint },
        ]}
      >
        {narrow && lines > 1 ? (
          <WholeWords {...titleText} lines={lines} title={words.title(event)} />
        ) : (
          <Text {...titleText} bold={!narrow} numberOfLines={hasDetail ? lines - 1 : 1}>
            {words.title(event)}
          </Text>
        )}
        {hasDetail && (
          <Text {...text} numberOfLines={1}>
            {dotted(words.hours(event), event.location)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  place: { position: 'absolute', padding: 1 },
  close: { paddingHorizontal: 0 },
  block: {
    flex: 1,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  narrow: { paddingHorizontal: 1, paddingVertical: 1, borderWidth: 1, borderRadius: radius.tail },
  oneLine: { justifyContent: 'center', paddingVertical: 0 },
  off: { textDecorationLine: 'line-through' },
}));
