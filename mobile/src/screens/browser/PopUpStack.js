import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ancestorsOf } from '../../browser/tabs.js';
import { useTabs } from '../../browser/useTabs.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { makeStyles } from '../../theme/index.js';
import { titleOf } from './titles.js';

function Relative({ tab, icon, relation, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { select } = useTabs();
  return (
    <Touchable onPress={() => select(tab.id)} style={[styles.relative, style]}>
      <Icon name={icon} size={18} tone="secondary" />
      <Text variant="caption" numberOfLines={1} style={styles.words}>
        {titleOf(t, tab)}
      </Text>
      <Text variant="meta" tone="secondary">
        {t(relation)}
      </Text>
    </Touchable>
  );
}

/** Draws a pop-up as a card on top of its ancestors, and leads from a tab to the pop-up that it still has open. */
export function PopUpStack({ tab }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tabs, close } = useTabs();
  const [parent, ...older] = ancestorsOf(tabs, tab);
  const child = tabs.filter(({ parentId }) => parentId === tab.id).pop();
  return (
    <>
      {older.map(({ id }, position) => (
        <View key={id} style={[styles.behind, styles.edge, { marginHorizontal: 16 + 8 * (older.length - position) }]} />
      ))}
      {parent && (
        <>
          <Relative tab={parent} icon="web" relation="browser.parent" style={styles.behind} />
          <View style={styles.card}>
            <Icon name="subdirectory-arrow-right" tone="accent" />
            <View style={styles.words}>
              <Text role="heading" bold numberOfLines={1}>
                {titleOf(t, tab)}
              </Text>
              <Text variant="meta" tone="secondary" numberOfLines={1}>
                {t('browser.popUpOf', { name: titleOf(t, parent) })}
              </Text>
            </View>
            <IconButton icon="close" label={t('browser.closePopUp')} onPress={() => close(tab.id)} />
          </View>
        </>
      )}
      {child && <Relative tab={child} icon="subdirectory-arrow-right" relation="browser.popUp" style={styles.child} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  relative: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: size.touch, paddingHorizontal: 14 },
  words: { flex: 1 },
  behind: {
    marginHorizontal: space.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.inset,
  },
  edge: { height: 6 },
  child: { backgroundColor: colors.selected },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 58,
    paddingLeft: 14,
    paddingRight: 5,
    borderBottomWidth: 1,
    borderBottomColor: colors.softBorder,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -3px 10px ${colors.shadow}`,
  },
}));
