import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { makeStyles, useTheme } from '../theme/index.js';

const HEIGHT = 6;

/** `value` runs from 0 to 1. Without one, the bar only shows that work goes on. */
export function Progress({ value, label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <ProgressBar
        aria-label={label}
        progress={value}
        indeterminate={value === undefined}
        color={colors.accent}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { alignSelf: 'stretch', height: HEIGHT },
  bar: { height: HEIGHT, borderRadius: radius.round, backgroundColor: colors.border },
}));
