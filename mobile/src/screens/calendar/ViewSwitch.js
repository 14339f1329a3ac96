import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { makeStyles } from '../../theme/index.js';

const VIEWS = ['day', 'week', 'agenda'];

export function ViewSwitch({ view: current, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {VIEWS.map((view) => (
        <Touchable
          key={view}
          role="tab"
          aria-selected={view === current}
          onPress={() => onChange(view)}
          style={styles.target}
        >
          <View style={[styles.segment, view === current && styles.current]}>
            <Text variant="caption" bold centered tone={view === current ? 'accent' : 'text'}>
              {t(`calendar.views.${view}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: space.gutter,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  target: { flex: 1, minHeight: size.touch, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.control - 3 },
  current: { backgroundColor: colors.card },
}));
