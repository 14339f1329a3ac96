import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTabs } from '../../browser/useTabs.js';
import { Sheet, SheetAction } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { makeStyles } from '../../theme/index.js';
import { TabList } from './TabList.js';

export function TabsButton({ count, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable label={t('browser.tabsOpen', { count })} onPress={onPress} style={styles.target}>
      <View style={styles.square}>
        <Text variant="meta" bold centered maxFontSizeMultiplier={1.3}>
          {count}
        </Text>
      </View>
    </Touchable>
  );
}

export function TabSwitcher({ onClose }) {
  const { t } = useTranslation();
  const { tabs, select, closeAll } = useTabs();
  const hint = tabs.some((tab) => tab.parentId) ? t('browser.closeTogether') : undefined;
  const andClose = (action) => () => {
    action();
    onClose();
  };
  return (
    <Sheet title={t('browser.tabs')} hint={hint} onClose={onClose}>
      {tabs.length > 0 && <TabList onSelected={onClose} />}
      <SheetAction icon="plus" label={t('browser.newTab')} onPress={andClose(() => select(null))} />
      {tabs.length > 0 && (
        <SheetAction destructive icon="tab-remove" label={t('browser.closeAll')} onPress={andClose(closeAll)} />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  target: { width: size.touch, height: size.touch, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 6 },
  square: { minWidth: 24, padding: 2, borderWidth: 2, borderColor: colors.text, borderRadius: radius.small },
}));
