import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { Icon, IconSquare } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A line of a Card or a list. It starts with `leading`, or an icon square from `icon` and `tint`; then come `title`,
 * `subtitle` and any children; and it ends with `value`, `trailing` and, with `chevron`, an arrow.
 */
export function Row({
  icon,
  tint = 'steel',
  leading,
  title,
  subtitle,
  tone,
  value,
  trailing,
  chevron,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame {...props} style={[styles.row, style]}>
      {icon ? <IconSquare icon={icon} tint={tint} /> : leading}
      <View style={styles.words}>
        {title ? (
          <Text bold tone={tone} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <Icon name="chevron-right" tone="secondary" />}
    </Frame>
  );
}

/** A labelled fact on a detail screen. */
export function FactRow({ icon, label, children, ...props }) {
  return (
    <Row leading={icon && <Icon name={icon} tone="secondary" />} {...props}>
      <Text variant="meta" tone="secondary">
        {label}
      </Text>
      <Text selectable={!props.onPress} tone={props.onPress ? 'accent' : 'text'}>
        {children}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
    minHeight: size.row,
    paddingHorizontal: space.card,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.softBorder,
  },
  words: { flex: 1, gap: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
}));
