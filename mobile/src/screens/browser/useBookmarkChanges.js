import { useTranslation } from 'react-i18next';
import { addBookmark, removeBookmark } from '../../api/browser.js';
import { describeError } from '../../api/errors.js';
import { useApiMutation } from '../../api/hooks.js';
import { useToast } from '../../components/Toast.js';

export const BOOKMARKS = ['browser', 'bookmarks'];

export function useBookmarkChanges() {
  const { t } = useTranslation();
  const toast = useToast();
  const options = {
    invalidates: [BOOKMARKS],
    onError: (error) => toast({ icon: 'alert-circle-outline', message: describeError(t, error) }),
  };
  const { mutate: add } = useApiMutation(addBookmark, {
    ...options,
    onSuccess: () => toast({ icon: 'star', message: t('browser.bookmarkAdded') }),
  });
  const { mutate: remove } = useApiMutation(removeBookmark, {
    ...options,
    onSuccess: (_answer, bookmark) =>
      toast({
        icon: 'star-outline',
        message: t('browser.bookmarkRemoved'),
        action: { label: t('common.undo'), onPress: () => add(bookmark) },
      }),
  });
  return { add, remove };
}
