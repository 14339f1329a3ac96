import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ancestorsOf } from '../../browser/tabs.js';
import { useTabs } from '../../browser/useTabs.js';
import { IconButton } from '../../components/IconButton.js';
import { makeStyles } from '../../theme/index.js';
import { AddressBar } from './AddressBar.js';

// On narrower phones the address needs the room, and Reload is in the menu.
const ROOMY_WIDTH = 360;

export function Toolbar({ tab, failure, view, onBack, onMenu, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tabs, load } = useTabs();
  const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const isLoading = tab.progress < 1 && !failure;
  // A blank pop-up belongs to the site that opened it.
  const address = failure?.address ?? [tab, ...ancestorsOf(tabs, tab)].find((each) => each.address)?.address;

  return (
    <View>
      <AddressBar
        address={address}
        isTrusted={!failure}
        onOpen={(typed) => load(tab.id, typed)}
        leading={<IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        action={
          isRoomy &&
          !failure && (
            <IconButton
              icon={isLoading ? 'close' : 'refresh'}
              tone="secondary"
              label={t(isLoading ? 'browser.stop' : 'browser.reload')}
              onPress={() => (isLoading ? view.current?.stopLoading() : view.current?.reload())}
            />
          )
        }
      >
        {children}
        <IconButton icon="dots-vertical" label={t('common.more')} onPress={onMenu} />
      </AddressBar>
      {isLoading && (
        <View
          role="progressbar"
          aria-label={t('common.loading')}
          aria-valuenow={Math.round(tab.progress * 100)}
          style={[styles.progress, { width: `${tab.progress * 100}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  progress: { position: 'absolute', bottom: 0, height: 3, backgroundColor: colors.accent },
}));
