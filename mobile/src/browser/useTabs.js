import { limits } from '@inro/rules/limits.js';
import { router, useNavigationContainerRef } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../components/Toast.js';
import { useWorkspace } from '../session/context.js';
import { oncePer } from '../session/oncePer.js';
import { createTabs } from './tabs.js';

const tabsOf = oncePer(createTabs);

export const useTabsStore = () => tabsOf(useWorkspace());
export const useTabs = () => useStore(useTabsStore());

/** Gives a function that explains the limit that kept a tab from opening, if there was one. */
export function useLimitNotice() {
  const { t } = useTranslation();
  const toast = useToast();
  return (limit) => limit && toast({ icon: 'tab-remove', message: t(`browser.${limit}`, limits) });
}

/** Gives `open(address, appId?)`, which shows the address in a new tab, or returns to that company app's tab. */
export function useOpenTab() {
  const store = useTabsStore();
  const explainLimit = useLimitNotice();
  const screens = useNavigationContainerRef();
  return (address, appId) => {
    const { tabs, open, select } = store.getState();
    const existing = appId && tabs.find((tab) => tab.appId === appId);
    if (existing) select(existing.id);
    else explainLimit(open(address, { appId }));
    const cameFrom = screens.getRootState();
    store.setState({ wayBack: { tabId: store.getState().activeId, follow: () => screens.resetRoot(cameFrom) } });
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/browser');
  };
}
