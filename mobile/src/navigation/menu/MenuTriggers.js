import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { makeStyles } from '../../theme/index.js';
import { motion, size } from '../../theme/tokens.js';
import { targetAt } from './layout.js';
import { useMenuActions, useMenuLayout } from './useMenu.js';

const HANDLE_HEIGHT = 2 * size.touch;

/** A slide chooses a place when it ends. A tap, or a hold without moving, leaves the menu open for another tap. */
function MenuTrigger({ from, layout: { targets, start }, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const menu = useMenuActions();
  const open = () => menu.open(from);
  const under = ({ absoluteX, absoluteY }) => targetAt(targets, start, { x: absoluteX, y: absoluteY });
  const slide = Gesture.Pan()
    .runOnJS(true)
    .onStart(open)
    .onUpdate((finger) => menu.point(under(finger)))
    // A frame later, so that the same release cannot count as a tap and open the menu again.
    .onEnd((finger, completed) => requestAnimationFrame(() => menu.choose(completed && under(finger))));
  return (
    <GestureDetector gesture={slide}>
      <View collapsable={false} style={style}>
        <Touchable
          label={t('shell.menu.title')}
          onPress={open}
          onLongPress={open}
          delayLongPress={motion.expand}
          style={styles.target}
        >
          {children}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

export function MenuButton() {
  const styles = useStyles();
  return (
    <MenuTrigger from="bar" layout={useMenuLayout('bar')} style={styles.slot}>
      <View style={styles.circle}>
        <Icon name="dots-circle" size={26} tone="onFill" />
      </View>
    </MenuTrigger>
  );
}

/** Reaches the menu where the tab bar is hidden. It keeps to the page's gutter, so it takes no control's taps. */
export function EdgeHandle() {
  const styles = useStyles();
  const layout = useMenuLayout('edge');
  const { right } = useSafeAreaInsets();
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  return (
    <MenuTrigger
      from="edge"
      layout={layout}
      style={[styles.handle, { right, top: layout.start.y - HANDLE_HEIGHT / 2 }]}
    >
      <View style={styles.grip} />
    </MenuTrigger>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  slot: { width: '20%' },
  circle: { padding: 9, borderRadius: radius.round, backgroundColor: colors.primary },
  handle: { position: 'absolute', width: space.gutter, height: HANDLE_HEIGHT },
  grip: {
    alignSelf: 'flex-end',
    width: 6,
    height: '66%',
    borderTopLeftRadius: radius.small,
    borderBottomLeftRadius: radius.small,
    backgroundColor: colors.accent,
  },
}));
