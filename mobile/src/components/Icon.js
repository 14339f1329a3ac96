import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useTheme } from '../theme/index.js';

export const iconFont = MaterialCommunityIcons.font;

export const spokenAs = (label) => (label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true });

/** Screen readers skip it, unless it says something that no text does and so has a `label`. */
export function Icon({ name, label, size = 22, tone = 'text' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons {...spokenAs(label)} name={name} size={size} color={colors[tone]} />;
}

/** A white icon on a square of one of the theme's tints. */
export function IconSquare({ icon, tint, size }) {
  const theme = useTheme();
  const side = size ?? theme.size.iconSquare;
  const shape = { width: side, height: side, borderRadius: side / 3, backgroundColor: theme.tints[tint] };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={icon} size={Math.round(side * 0.56)} tone="onFill" />
    </View>
  );
}
