import { ActivityIndicator } from 'react-native-paper';
import { makeStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const KINDS = {
  filled: { fill: 'primary', tone: 'onFill' },
  tonal: { fill: 'selected', tone: 'accent' },
  plain: { tone: 'accent' },
  danger: { fill: 'errorTint', tone: 'error' },
};

export function Button({ label, icon, kind = 'filled', busy, disabled, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, tone } = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text bold centered tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: size.control,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
}));
