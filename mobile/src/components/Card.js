import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { brand } from '../theme/tokens.js';
import { Text } from './Text.js';

/** A group of Rows or, with `padded`, of anything else. */
export function Card({ padded, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={padded ? styles.padded : styles.rows}>{children}</View>
    </View>
  );
}

export function HeroCard({ style, children }) {
  const styles = useStyles();
  return (
    <LinearGradient colors={brand.hero} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={[styles.hero, style]}>
      {children}
    </LinearGradient>
  );
}

export function SectionTitle({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="section" style={useStyles().title}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.softBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { gap: space.card, padding: space.card },
  // Every Row draws a line above itself; this tucks the first one out of sight.
  rows: { marginTop: -1 },
  hero: { padding: space.sheet, borderRadius: radius.card, backgroundColor: brand.hero[1] },
  title: { marginTop: 6, marginHorizontal: 6 },
}));
