import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { isPermitted } from '../../browser/navigation.js';
import { useTabsStore } from '../../browser/useTabs.js';
import { useDevice, usePolicy } from '../../session/context.js';

/**
 * Back, for the toolbar and Android's button. It leaves a failure, then goes through the page's history, then closes
 * a pop-up, and last returns to the screen that opened the tab, or to the start page.
 */
export function useBack(tab, view) {
  const { browser } = useDevice();
  const store = useTabsStore();
  const policy = usePolicy();

  const goBack = useCallback(() => {
    const { id, failure, hasPage, canGoBack, parentId } = tab;
    const { tabs, update, close, select, wayBack } = store.getState();
    const isShown = isPermitted(policy, tabs, tab);
    update(id, { failure: null });
    if (isShown && failure && !failure.url && hasPage) return;
    if (isShown && canGoBack) return view.current?.goBack();
    if (parentId || failure || !isShown) close(id);
    else select(null);
    if (wayBack?.tabId === id) wayBack.follow();
  }, [tab, view, policy, store]);

  useFocusEffect(useCallback(() => tab && browser.takeBackButton(goBack), [tab, browser, goBack]));
  useFocusEffect(useCallback(() => () => store.setState({ wayBack: null }), [store]));
  return goBack;
}
