import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Badge } from '../components/Badge.js';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { useToastsAbove } from '../components/Toast.js';
import { Touchable } from '../components/Touchable.js';
import { makeStyles, useTheme } from '../theme/index.js';
import { EdgeHandle, MenuButton } from './menu/MenuTriggers.js';
import { useHome, usePlaces } from './places.js';

const TABS = ['mail', 'chat', 'browser'];
const RESERVES = ['directory', 'calendar', 'files', 'contacts', 'settings'];

/** A reserve takes the position of each tab that the policy hides. */
function tabsAmong(places) {
  const named = (name) => places.find((place) => place.name === name);
  const reserves = RESERVES.map(named).filter(Boolean);
  return TABS.map((name) => named(name) ?? reserves.shift()).filter(Boolean);
}

function Tab({ place, selected, onPress }) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      label={place.label}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon name={selected ? place.icon.replace('-outline', '') : place.icon} size={24} tone={tone} />
      <Text variant="meta" bold tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {place.title}
      </Text>
      <Badge count={place.unread} style={styles.badge} />
    </Touchable>
  );
}

function Capsule({ route, navigation, insets }) {
  const styles = useStyles();
  const { colors, size, space } = useTheme();
  const places = [useHome(), ...tabsAmong(usePlaces())];
  useToastsAbove();

  const tabs = places.map((place) => (
    <Tab
      key={place.name}
      place={place}
      selected={place.name === route.name}
      onPress={() => navigation.navigate(place.name)}
    />
  ));
  const half = Math.ceil(tabs.length / 2);
  return (
    <>
      <LinearGradient
        colors={[`${colors.page}00`, colors.page, colors.page]}
        style={[styles.fade, { height: size.tabBar + 2 * space.gutter + insets.bottom }]}
      />
      <View role="navigation" style={[styles.bar, { marginBottom: insets.bottom }]}>
        <View role="tablist" style={styles.side}>
          {tabs.slice(0, half)}
        </View>
        <MenuButton />
        <View role="tablist" style={styles.side}>
          {tabs.slice(half)}
        </View>
      </View>
    </>
  );
}

/** A screen hides it with the navigation option `tabBarStyle: {display: 'none'}`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const route = state.routes[state.index];
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  if (descriptors[route.key].options.tabBarStyle?.display === 'none') return <EdgeHandle />;
  return <Capsule route={route} navigation={navigation} insets={insets} />;
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.gutter,
    flexDirection: 'row',
    height: size.tabBar,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tabBar,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tabBar },
  selected: { backgroundColor: colors.selected },
  badge: { position: 'absolute', top: 1, left: '50%', marginLeft: 5 },
}));
