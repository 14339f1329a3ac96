import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A filter. With `opens` it leads to a sheet of choices; with `removable` it is applied, and a tap removes it. */
export function Chip({ label, icon, selected, opens, removable, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = selected || removable ? 'accent' : 'text';
  const toggle = selected !== undefined && !opens && { role: 'checkbox', 'aria-checked': selected };
  return (
    <Touchable
      label={removable ? t('common.remove', { name: label }) : label}
      {...toggle}
      {...props}
      style={styles.target}
    >
      <View style={[styles.chip, tone === 'accent' && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="caption" bold tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {(opens || removable) && <Icon name={removable ? 'close' : 'menu-down'} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: { gap: 6, paddingHorizontal: space.gutter, paddingBottom: 4 },
  target: { minHeight: size.touch, maxWidth: 260, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.selectedBorder, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
