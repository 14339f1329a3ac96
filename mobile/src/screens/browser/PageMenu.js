import { useTranslation } from 'react-i18next';
import { fetchBookmarks } from '../../api/browser.js';
import { useApiQuery } from '../../api/hooks.js';
import { useTabs } from '../../browser/useTabs.js';
import { Sheet, SheetAction } from '../../components/Sheet.js';
import { useOnline } from '../../session/context.js';
import { titleOf } from './titles.js';
import { BOOKMARKS, useBookmarkChanges } from './useBookmarkChanges.js';

export function PageMenu({ tab, view, onClose }) {
  const { t } = useTranslation();
  const { select, close } = useTabs();
  const { add, remove } = useBookmarkChanges();
  const canBookmark = useOnline() && tab.hasPage;
  const { data } = useApiQuery(BOOKMARKS, fetchBookmarks, { url: tab.address }, { enabled: canBookmark });
  const bookmark = data?.items[0];
  const title = [...titleOf(t, tab)].slice(0, 100).join('');

  function choose(action) {
    onClose();
    action();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetAction
        icon="arrow-right"
        label={t('browser.forward')}
        disabled={!tab.canGoForward}
        onPress={() => choose(() => view.current?.goForward())}
      />
      <SheetAction icon="refresh" label={t('browser.reload')} onPress={() => choose(() => view.current?.reload())} />
      <SheetAction
        icon={bookmark ? 'star' : 'star-outline'}
        label={t(bookmark ? 'browser.removeBookmark' : 'browser.addBookmark')}
        disabled={!canBookmark}
        onPress={() => choose(() => (bookmark ? remove(bookmark) : add({ url: tab.address, title })))}
      />
      <SheetAction icon="plus" label={t('browser.newTab')} onPress={() => choose(() => select(null))} />
      <SheetAction
        destructive
        icon="tab-remove"
        label={t('browser.closeTab')}
        onPress={() => choose(() => close(tab.id))}
      />
    </Sheet>
  );
}
