import { View } from 'react-native';
import { Text } from '../components/Text.js';
import { toneOf } from './tones.js';
import { useMailOptions } from './useMailOptions.js';
import { makeStyles, useTheme } from '../theme/index.js';

const FILLS = { error: 'errorTint', warning: 'warningTint', accent: 'selected' };

/** The company's label on a mail or, failing that, the one that another company gave it. */
export function useLabelOf({ sensitivityLabelId, foreignLabel }) {
  const own = useMailOptions().labels.find(({ id }) => id === sensitivityLabelId);
  return own ?? (foreignLabel ? { name: foreignLabel } : undefined);
}

export const labelToneOf = ({ color }) => toneOf(color) ?? 'secondary';

export function LabelChip({ label, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = labelToneOf(label);
  return (
    <View style={[styles.chip, { backgroundColor: colors[FILLS[tone] ?? 'inset'] }, style]}>
      <Text variant="meta" bold tone={tone} numberOfLines={1}>
        {label.name}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  chip: { flexShrink: 1, paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.small },
}));
