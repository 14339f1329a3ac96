import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { Card } from './Card.js';

const LINE_WIDTHS = ['70%', '86%', '54%', '76%', '62%'];

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Card padded>
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.square} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.short]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  skeleton: { marginHorizontal: space.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.card, minHeight: size.row },
  square: {
    width: size.iconSquare,
    height: size.iconSquare,
    borderRadius: radius.bubble,
    backgroundColor: colors.inset,
  },
  lines: { flex: 1, gap: 8 },
  line: { height: 11, borderRadius: radius.round, backgroundColor: colors.inset },
  short: { width: '32%' },
}));
