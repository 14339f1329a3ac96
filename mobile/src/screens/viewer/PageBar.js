import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { IconButton } from '../../components/IconButton.js';
import { useBottomClearance } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useToastsAbove } from '../../components/Toast.js';
import { Touchable } from '../../components/Touchable.js';
import { makeStyles } from '../../theme/index.js';
import { JumpSheet } from './JumpSheet.js';
import { STEP_ZOOM } from './usePageGestures.js';

/** `pageCount` is 0 while the pages after the first are still converting. */
export function PageBar({ page, pageCount, zoom, onGoTo, onZoom }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [jumping, setJumping] = useState(false);
  useToastsAbove();
  return (
    <View style={[styles.bar, { paddingBottom: useBottomClearance() }]}>
      <View style={styles.capsule}>
        <IconButton
          icon="chevron-left"
          label={t('viewer.previous')}
          disabled={page === 1}
          onPress={() => onGoTo(page - 1)}
        />
        {pageCount ? (
          <Touchable
            label={t('viewer.counter', { page, pageCount })}
            onPress={() => setJumping(true)}
            style={styles.counter}
          >
            <Text bold tone="accent">{`${page} / ${pageCount}`}</Text>
          </Touchable>
        ) : (
          <ActivityIndicator size={18} aria-label={t('viewer.morePages')} style={styles.counter} />
        )}
        <IconButton
          icon="chevron-right"
          label={t('viewer.next')}
          disabled={page >= pageCount}
          onPress={() => onGoTo(page + 1)}
        />
      </View>
      <View style={styles.capsule}>
        <IconButton
          icon={zoom > 1 ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(zoom > 1 ? 'viewer.zoomOut' : 'viewer.zoomIn')}
          onPress={() => onZoom(zoom > 1 ? 1 : STEP_ZOOM)}
        />
      </View>
      {jumping && <JumpSheet pageCount={pageCount} onGoTo={onGoTo} onClose={() => setJumping(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: { flexDirection: 'row', justifyContent: 'center', gap: space.gutter, paddingTop: space.gutter },
  capsule: {
    flexDirection: 'row',
    padding: 4,
    borderWidth: 1,
    borderColor: colors.softBorder,
    borderRadius: radius.tabBar,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 96,
    minHeight: size.touch,
    paddingHorizontal: space.card,
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
}));
