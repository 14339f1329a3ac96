import { pageWidths } from '@inro/rules/files.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { pagePathOf } from '../../api/viewer.js';
import { Picture, usePicture } from '../../components/Picture.js';
import { makeStyles, useTheme } from '../../theme/index.js';
import { usePageGestures } from './usePageGestures.js';

/** One page, fitted to the stage. Once zoomed, a larger drawing of it is laid over the first. */
export function Paper({ job, page, source, stage, zoom, onZoom, onTurn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const margin = 2 * useTheme().space.gutter;
  const [aspectRatio, setAspectRatio] = useState(null);
  const width = Math.min(stage.width - margin, (stage.height - margin) * (aspectRatio ?? 1));
  const size = { width, height: width / (aspectRatio ?? 1) };
  const { gesture, placement } = usePageGestures({ stage, size, zoom, onZoom, onTurn });

  const neededWidth = PixelRatio.getPixelSizeForLayoutSize(width * zoom);
  const sharpWidth = pageWidths.slice(1).find((candidate) => candidate >= neededWidth) ?? pageWidths.at(-1);
  const sharp = usePicture(pagePathOf(job.id, page, sharpWidth), {
    enabled: zoom > 1 && job.status === 'ready',
    placeholderData: keepPreviousData,
  });
  // A phone would otherwise decode the image at its unzoomed size.
  const layer = { allowDownscaling: false, contentFit: 'fill', style: StyleSheet.absoluteFill };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <Animated.View style={[styles.paper, size, !aspectRatio && styles.unmeasured, placement]}>
          <Picture
            {...layer}
            source={source}
            label={t('viewer.page', { page })}
            onLoad={({ source: loaded }) => setAspectRatio(loaded.width / loaded.height)}
          />
          {zoom > 1 && sharp.data && <Picture {...layer} source={sharp.data} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: colors.paper, boxShadow: `0 2px 10px ${colors.shadow}`, pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
}));
