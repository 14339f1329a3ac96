import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Badge } from '../components/Badge.js';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { makeStyles } from '../theme/index.js';
import { usePlaces } from './places.js';

// The first three that are offered get a tab.
const TAB_ORDER = ['mail', 'chat', 'browser', 'directory', 'calendar', 'files', 'contacts', 'settings'];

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
      <View>
        <Icon name={selected ? place.icon.replace('-outline', '') : place.icon} size={24} tone={tone} />
        <Badge count={place.unread} style={styles.badge} />
      </View>
      <Text variant="meta" bold tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {place.title}
      </Text>
    </Touchable>
  );
}

/** A screen hides it with the navigation option `tabBarStyle: {display: 'none'}`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offered = usePlaces();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const route = state.routes[state.index];
  const home = { name: 'index', icon: 'home-outline', title: t('common.places.home') };
  const tabs = [home, ...TAB_ORDER.flatMap((name) => offered.filter((place) => place.name === name)).slice(0, 3)];
  if (typing) return null;
  return (
    <View
      role="tablist"
      style={[styles.bar, { marginBottom: insets.bottom }, descriptors[route.key].options.tabBarStyle]}
    >
      {tabs.map((place) => (
        <Tab
          key={place.name}
          place={place}
          selected={place.name === route.name}
          onPress={() => navigation.navigate(place.name)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.gutter,
    flexDirection: 'row',
    height: size.tabBar,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.softBorder,
    borderRadius: radius.tabBar,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tabBar },
  selected: { backgroundColor: colors.selected },
  badge: { position: 'absolute', top: -4, left: 17 },
}));
