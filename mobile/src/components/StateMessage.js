import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Fills a screen that has nothing else to show: why, and (as children) what to do next. */
export function StateMessage({ icon, title, hint, failed, children }) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={[styles.emblem, failed && styles.failed]}>
        <Icon name={icon} size={40} tone={failed ? 'error' : 'accent'} />
      </View>
      <Text role="heading" aria-level={2} variant="section" centered>
        {title}
      </Text>
      {hint ? (
        <Text tone="secondary" centered>
          {hint}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  message: { flexGrow: 1, justifyContent: 'center', gap: 6, padding: 24 },
  emblem: {
    alignSelf: 'center',
    marginBottom: 10,
    padding: 18,
    borderRadius: radius.sheet,
    backgroundColor: colors.selected,
  },
  failed: { backgroundColor: colors.errorTint },
  actions: { alignSelf: 'center', gap: 6, minWidth: 160, maxWidth: '100%', marginTop: 12 },
}));
