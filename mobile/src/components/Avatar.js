import { View } from 'react-native';
import { tintFor, useTheme } from '../theme/index.js';
import { Text } from './Text.js';

const WIDE_CHARACTER = /^[\u2e80-\uffff]/;

export function initialsOf(name) {
  const [first = '', second = ''] = name
    .split(/[\s"'(),.<>@[\]_-]+/)
    .filter(Boolean)
    .map((word) => [...word][0]);
  return (WIDE_CHARACTER.test(first) ? first : first + second).toUpperCase();
}

export function Avatar({ name, size = 44 }) {
  const { tints, radius } = useTheme();
  const shape = { width: size, height: size, borderRadius: radius.round, backgroundColor: tints[tintFor(name)] };
  return (
    <View aria-hidden style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      <Text bold tone="onFill" allowFontScaling={false} style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
