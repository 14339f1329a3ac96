import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../theme/index.js';
import { StatusBanners } from './StatusBanners.js';

/** The height of what floats over the bottom of a screen. */
export const FloatingBarContext = createContext(0);

/** The padding that lets scrolling content end clear of the tab bar and the home bar. */
export const useBottomClearance = () =>
  useContext(FloatingBarContext) + useSafeAreaInsets().bottom + useTheme().space.gutter;

export function Screen({ header, style, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}>
      {header}
      <StatusBanners />
      {children}
    </View>
  );
}

/** A column of cards that scrolls, and keeps the focused field above the keyboard. */
export function ScrollBody({ contentStyle, ...props }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={72}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }, contentStyle]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, gap: space.gutter, paddingHorizontal: space.gutter },
}));
