import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { makeStyles } from '../../theme/index.js';

const INDENT = 14;

/** A row that opens a page, with a button beside it, not within it, so that screen readers reach both. */
export function RemovableRow({ icon, depth = 0, selected, removeLabel, canRemove = true, onRemove, ...row }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, selected && styles.selected, { paddingLeft: depth * INDENT }]}>
      <Row {...row} aria-current={selected} leading={<Icon name={icon} tone="accent" />} style={styles.row} />
      <IconButton icon="close" tone="secondary" label={removeLabel} disabled={!canRemove} onPress={onRemove} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.softBorder },
  selected: { backgroundColor: colors.selected },
  row: { flex: 1, paddingRight: 0, borderTopWidth: 0 },
}));
