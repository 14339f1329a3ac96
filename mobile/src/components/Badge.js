import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/index.js';
import { spokenAs } from './Icon.js';
import { Text } from './Text.js';

/** A count, hidden at zero. Screen readers hear its `label` or, without one, that of the control that it sits on. */
export function Badge({ count, label, fill = 'badge', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View {...spokenAs(label)} style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <Text variant="meta" tone="onFill" bold centered maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 2, borderRadius: radius.round },
}));
