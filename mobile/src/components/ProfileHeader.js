import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { Avatar } from './Avatar.js';
import { Icon } from './Icon.js';
import { Picture } from './Picture.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const PORTRAIT = 96;

/** The top of a person's page. Its children are RoundActions. */
export function ProfileHeader({ name, picture, lines = [], children }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {picture ? <Picture source={picture} style={styles.picture} /> : <Avatar name={name} size={PORTRAIT} />}
      <Text role="heading" variant="title" centered selectable style={styles.name}>
        {name}
      </Text>
      {lines.filter(Boolean).map((line, position) => (
        <Text key={position} variant="caption" tone="secondary" centered>
          {line}
        </Text>
      ))}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function RoundAction({ icon, label, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.action}>
      <View style={styles.circle}>
        <Icon name={icon} size={24} tone="accent" />
      </View>
      <Text variant="caption" bold tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  header: { alignItems: 'center', gap: 2, paddingHorizontal: space.sheet },
  picture: { width: PORTRAIT, height: PORTRAIT, borderRadius: radius.round },
  name: { marginTop: 8 },
  actions: { flexDirection: 'row', gap: 18, marginVertical: 10 },
  action: { alignItems: 'center', gap: 4, minWidth: 64 },
  circle: {
    padding: 14,
    borderWidth: 1,
    borderColor: colors.selectedBorder,
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
}));
