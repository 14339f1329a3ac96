import { useTranslation } from 'react-i18next';
import { describeError } from '../api/errors.js';
import { eraseMail, markMail, moveMail } from '../api/mail.js';
import { useToast } from '../components/Toast.js';
import { useWorkspace } from '../session/context.js';
import { oncePer } from '../session/oncePer.js';
import { mailKeys, reloadMailbox } from './queryKeys.js';

const changesOf = oncePer(({ http, queryClient }) => {
  let removals = 0;

  const changeLists = (change) =>
    queryClient.setQueriesData(
      { queryKey: mailKeys.lists },
      (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, items: change(page.items) })) },
    );

  async function mark(id, marks) {
    const marked = (mail) => (mail?.id === id ? { ...mail, ...marks } : mail);
    changeLists((items) => items.map(marked));
    queryClient.setQueriesData({ queryKey: mailKeys.messages }, marked);
    try {
      await markMail(http, { id, ...marks });
      // The list in view keeps its rows, so that a mail does not vanish from "Unread" as it is read.
      queryClient.invalidateQueries({ queryKey: mailKeys.lists, type: 'inactive' });
      queryClient.invalidateQueries({ queryKey: mailKeys.counts });
    } catch (error) {
      const before = Object.fromEntries(Object.entries(marks).map(([name, value]) => [name, !value]));
      const unmarked = (mail) => (mail?.id === id ? { ...mail, ...before } : mail);
      changeLists((items) => items.map(unmarked));
      queryClient.setQueriesData({ queryKey: mailKeys.messages }, unmarked);
      throw error;
    }
  }

  async function remove(id, request) {
    removals += 1;
    await queryClient.cancelQueries({ queryKey: mailKeys.lists });
    const before = queryClient.getQueriesData({ queryKey: mailKeys.lists });
    changeLists((items) => items.filter((mail) => mail.id !== id));
    try {
      return await request();
    } catch (error) {
      before.forEach(([key, list]) => queryClient.setQueryData(key, list));
      throw error;
    } finally {
      // Loading between two quick swipes would bring the second mail back for a moment.
      removals -= 1;
      if (removals === 0) reloadMailbox(queryClient);
    }
  }

  return {
    mark,
    move: (id, target) => remove(id, () => moveMail(http, { id, ...target })),
    erase: (id) => remove(id, () => eraseMail(http, { id })),
  };
});

/** What can be done to a mail. Each shows at once, and says so if the mail server then refuses it. */
export function useMailActions() {
  const { t } = useTranslation();
  const changes = changesOf(useWorkspace());
  const toast = useToast();
  const tellFailure = (error) => toast({ icon: 'alert-circle-outline', message: describeError(t, error) });

  function move(mail, target, message) {
    const offerUndo = ({ id }) => {
      const undo = () => changes.move(id, { action: 'move', folder: mail.folder }).catch(tellFailure);
      toast({ message, action: id && { label: t('common.undo'), onPress: undo } });
    };
    changes.move(mail.id, target).then(offerUndo, tellFailure);
  }

  return {
    mark: (mail, marks) => void changes.mark(mail.id, marks).catch(tellFailure),
    archive: (mail) => move(mail, { action: 'archive' }, t('mail.archived')),
    trash: (mail) => move(mail, { action: 'trash' }, t('mail.movedTo', { name: t('mail.roles.trash') })),
    moveTo: (mail, folder) =>
      move(mail, { action: 'move', folder: folder.id }, t('mail.movedTo', { name: folder.title })),
    erase: (mail) => void changes.erase(mail.id).catch(tellFailure),
  };
}
