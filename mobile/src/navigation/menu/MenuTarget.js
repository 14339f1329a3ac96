import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Badge } from '../../components/Badge.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { makeStyles } from '../../theme/index.js';
import { motion, tints } from '../../theme/tokens.js';

const WIDTH = 82;
const easing = Easing.out(Easing.cubic);
const SPREAD = { duration: motion.expand, easing };
const SWELL = { duration: motion.press, easing };

/** A place in the gesture menu. It flies out from `start`, and swells while a finger points at it. */
export function MenuTarget({ target, start, pointed, onPress }) {
  const styles = useStyles();
  const { x, y, size } = target;
  const [fromX, fromY] = [start.x - x, start.y - y];
  const folded = useSharedValue(1);
  useEffect(() => folded.set(withTiming(0, SPREAD)), [folded]);
  const movement = useAnimatedStyle(() => ({
    opacity: 1 - folded.get(),
    transform: [
      { translateX: fromX * folded.get() },
      { translateY: fromY * folded.get() },
      { scale: withTiming(pointed ? 1.18 : 1, SWELL) },
    ],
  }));
  const circle = { width: size, height: size, backgroundColor: tints[target.tint] };
  return (
    <Animated.View style={[styles.place, { left: x - WIDTH / 2, top: y - size / 2 }, movement]}>
      <Touchable role="menuitem" label={target.label} onPress={onPress} style={styles.target}>
        <View style={[styles.circle, circle, pointed && styles.pointed]}>
          <Icon name={target.icon} size={size / 2} tone="onFill" />
        </View>
        <Text variant="caption" bold tone="onFill" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {target.title}
        </Text>
        <Badge count={target.unread} style={[styles.badge, { right: (WIDTH - size) / 2 }]} />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  place: { position: 'absolute', width: WIDTH },
  target: { alignItems: 'center', gap: 4 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  pointed: { borderWidth: 3, borderColor: colors.onFill },
  badge: { position: 'absolute', top: -4 },
}));
