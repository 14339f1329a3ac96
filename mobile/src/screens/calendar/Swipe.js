import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../theme/tokens.js';

const SLACK = 14;
const TURNING_DISTANCE = 60;
const FLICK_SECONDS = 0.1;

/** Follows a sideways drag, and calls `onTurn(1)` for one to the left or `onTurn(-1)` for one to the right. */
export function Swipe({ onTurn, style, children }) {
  const shift = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX, velocityX }, finished) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      const settle = withTiming(0, { duration: motion.expand });
      if (!finished || Math.abs(reach) < TURNING_DISTANCE) return shift.set(settle);
      scheduleOnRN(onTurn, -Math.sign(reach));
      shift.set(withSequence(withTiming(-translationX, { duration: 0 }), settle));
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[style, following]}>{children}</Animated.View>
    </GestureDetector>
  );
}
