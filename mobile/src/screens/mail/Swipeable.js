import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { makeStyles, useTheme } from '../../theme/index.js';
import { motion } from '../../theme/tokens.js';

const START_DISTANCE = 16;
const ACTING_DISTANCE = 100;

function Underlay({ action: { icon, label, tint }, side }) {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.underlay, styles[side], { backgroundColor: tints[tint] }]}
    >
      <Icon name={icon} size={24} tone="onFill" />
      <Text variant="caption" bold tone="onFill">
        {label}
      </Text>
    </View>
  );
}

/**
 * Swiping uncovers the action at the `start` or the `end`, each `{icon, label, tint, run}`, and letting go runs it.
 * `children(isSwiping)` draws the row, which must not take the end of a swipe for a tap.
 */
export function Swipeable({ start, end, children }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [side, setSide] = useState(null);
  const actions = { start, end };
  const [least, most] = [end && side !== 'start' ? -Infinity : 0, start && side !== 'end' ? Infinity : 0];
  const act = (distance) => (distance > 0 ? start : end).run();
  const settle = () => setTimeout(() => setSide(null), motion.expand);

  const pan = Gesture.Pan()
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onUpdate(({ translationX }) => {
      if (!side && translationX !== 0) scheduleOnRN(setSide, translationX > 0 ? 'start' : 'end');
      offset.set(Math.min(most, Math.max(least, translationX)));
    })
    .onEnd((_event, wasReleased) => {
      if (wasReleased && Math.abs(offset.get()) >= ACTING_DISTANCE) scheduleOnRN(act, offset.get());
      offset.set(withTiming(0, { duration: motion.expand }));
      scheduleOnRN(settle);
    });

  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View>
      {actions[side] && <Underlay action={actions[side]} side={side} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.row, shifted]}>{children(side !== null)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { backgroundColor: colors.card },
  underlay: { alignItems: 'center', gap: 8, paddingHorizontal: space.sheet },
  start: { flexDirection: 'row' },
  end: { flexDirection: 'row-reverse' },
}));
