import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const KINDS = {
  warning: { fill: 'warningTint', tone: 'warning' },
  error: { fill: 'errorTint', tone: 'error' },
  info: { fill: 'selected', tone: 'accent' },
  toast: { fill: 'toast', tone: 'onFill', actionTone: 'toastAccent' },
};

/** A line of status, with an optional `action: {label, onPress}`. `inset` adds the page's gutter around it. */
export function Banner({ kind = 'warning', icon, message, action, inset, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, tone, actionTone = tone } = KINDS[kind];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, inset && styles.inset, { backgroundColor: colors[fill] }, style]}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="caption" bold tone={actionTone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, borderRadius: radius.control },
  inset: { marginHorizontal: space.gutter, marginBottom: 8 },
  message: { flex: 1, paddingVertical: 10 },
  action: { minWidth: size.touch, minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
}));
