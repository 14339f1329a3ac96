import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { useDevice } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';
import { size } from '../../theme/tokens.js';
import { MenuTarget } from './MenuTarget.js';
import { EdgeHandle } from './MenuTriggers.js';
import { useMenu, useMenuActions, useMenuLayout } from './useMenu.js';

const HINT_RISE = 88;

function OpenMenu({ from }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const { close, choose } = useMenuActions();
  const pointedName = useMenu((menu) => menu.pointedName);
  const { targets, start } = useMenuLayout(from);
  const highest = Math.min(start.y, ...targets.map(({ y }) => y));
  useEffect(() => device.onBack(close), [device, close]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('shell.menu.title')}
      onAccessibilityEscape={close}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={styles.scrim} />
      <Text tone="onFill" centered style={[styles.hint, { top: highest - HINT_RISE }]}>
        {t('shell.menu.hint')}
      </Text>
      <View role="menu" style={[StyleSheet.absoluteFill, styles.targets]}>
        {targets.map((target) => (
          <MenuTarget
            key={target.name}
            target={target}
            start={start}
            pointed={target.name === pointedName}
            onPress={() => choose(target)}
          />
        ))}
      </View>
      <IconButton
        icon="close"
        tone="onPaper"
        label={t('common.close')}
        onPress={close}
        style={[styles.close, { left: start.x - size.touch / 2, top: start.y - size.touch / 2 }]}
      />
    </View>
  );
}

/** Lays the menu over the signed-in screens. It is no Modal, whose own window could take the touch from a slide. */
export function GestureMenu({ children }) {
  const styles = useStyles();
  const openedFrom = useMenu((menu) => menu.openedFrom);
  const hasTabBar = useSegments().includes('(places)');
  return (
    <>
      <View aria-hidden={Boolean(openedFrom)} collapsable={false} style={styles.screens}>
        {children}
        {!hasTabBar && <EdgeHandle />}
      </View>
      {openedFrom && <OpenMenu from={openedFrom} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  screens: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.deepScrim },
  hint: { position: 'absolute', left: space.sheet, right: space.sheet, pointerEvents: 'none' },
  targets: { pointerEvents: 'box-none' },
  close: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.paper },
}));
