import { useNavigation } from 'expo-router';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isPermitted } from '../../browser/navigation.js';
import { useDownloadNotices } from '../../browser/useDownloadNotices.js';
import { useFencedSites } from '../../browser/useFencedSites.js';
import { useTabs } from '../../browser/useTabs.js';
import { Header } from '../../components/Header.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { usePolicy } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';
import { FailurePage } from './FailurePage.js';
import { PageMenu } from './PageMenu.js';
import { PageView } from './PageView.js';
import { PopUpStack } from './PopUpStack.js';
import { StartPage } from './StartPage.js';
import { TabsButton, TabSwitcher } from './TabSwitcher.js';
import { Toolbar } from './Toolbar.js';
import { useBack } from './useBack.js';

export function BrowserScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const policy = usePolicy();
  const sites = useFencedSites();
  const { tabs, activeId, load } = useTabs();
  const [sheet, setSheet] = useState(null);
  const view = useRef(null);
  const tab = tabs.find(({ id }) => id === activeId);
  const goBack = useBack(tab, view);
  useDownloadNotices();

  const isBrowsing = Boolean(tab);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isBrowsing ? { display: 'none' } : undefined });
  }, [navigation, isBrowsing]);

  const failure =
    tab && (isPermitted(policy, tabs, tab) ? tab.failure : { reason: 'site_not_permitted', address: tab.address });
  const tabsButton = tabs.length > 0 && <TabsButton count={tabs.length} onPress={() => setSheet('tabs')} />;
  const header = tab ? (
    <Toolbar key={tab.id} tab={tab} failure={failure} view={view} onBack={goBack} onMenu={() => setSheet('menu')}>
      {tabsButton}
    </Toolbar>
  ) : (
    <Header large title={t('common.places.browser')}>
      {tabsButton}
    </Header>
  );

  let cover = null;
  if (!tab) cover = <StartPage />;
  else if (failure) cover = <FailurePage {...failure} onBack={goBack} onRetry={() => load(tab.id, failure.address)} />;
  else if (sites.error?.code === 'unfenced')
    cover = <FailurePage reason="unfenced" onBack={goBack} onRetry={sites.refetch} />;
  else if (!sites.data) cover = <QueryView query={sites} />;

  return (
    <Screen header={header}>
      {tab && <PopUpStack tab={tab} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, { marginBottom: bottom }]}>
          {sites.data &&
            tabs
              .filter((each) => isPermitted(policy, tabs, each))
              .map((each) => (
                <PageView
                  key={each.id}
                  ref={each === tab ? view : null}
                  tab={each}
                  sites={sites.data}
                  hidden={each !== tab || Boolean(cover)}
                />
              ))}
        </View>
        {cover && <View style={[StyleSheet.absoluteFill, styles.cover]}>{cover}</View>}
      </KeyboardAvoidingView>
      {sheet === 'tabs' && <TabSwitcher onClose={() => setSheet(null)} />}
      {sheet === 'menu' && tab && <PageMenu tab={tab} view={view} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({ fill: { flex: 1 }, cover: { backgroundColor: colors.page } }));
