import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSocketEvent } from '../chat/useSocketEvent.js';
import { useToast } from '../components/Toast.js';
import { useTabsStore } from './useTabs.js';

/** Says so when the gateway refuses a download, and offers the copy that it kept for the viewer. */
export function useDownloadNotices() {
  const { t } = useTranslation();
  const toast = useToast();
  const store = useTabsStore();

  useSocketEvent('download', ({ file, tooLarge }) => {
    const { tabs, activeId, close, update } = store.getState();
    // A tab that opened only for the file has nothing to show.
    if (tabs.some((tab) => tab.id === activeId && !tab.hasPage)) close(activeId);
    else update(activeId, { progress: 1 });
    toast({
      icon: 'download-off-outline',
      message: t(tooLarge ? 'browser.downloadTooLarge' : 'browser.downloadBlocked'),
      action: file && { label: t('browser.openInViewer'), onPress: () => router.push(`/file/${file.id}`) },
    });
  });
}
