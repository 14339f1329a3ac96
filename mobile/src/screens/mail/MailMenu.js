import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Sheet, SheetAction } from '../../components/Sheet.js';
import { useMailActions } from '../../mail/useMailActions.js';
import { useOnline } from '../../session/context.js';
import { FolderSheet } from './FolderSheet.js';
import { useFolders } from './useFolders.js';

/** All that can be done to a mail. `onDone` follows an action after which nobody would go on reading it. */
export function MailMenu({ mail, onClose, onDone }) {
  const { t } = useTranslation();
  const actions = useMailActions();
  const online = useOnline();
  const role = useFolders().folderWithId(mail.folder)?.role;
  const [step, setStep] = useState('actions');

  const finishing = (action) => (folder) => {
    onClose();
    action(mail, folder);
    onDone?.();
  };
  function mark(marks) {
    onClose();
    actions.mark(mail, marks);
    if (marks.unread) onDone?.();
  }

  if (step === 'move') {
    const isOffered = (folder) => folder.id !== mail.folder && folder.role !== 'drafts';
    return (
      <FolderSheet
        title={t('mail.move')}
        isOffered={isOffered}
        onChoose={finishing(actions.moveTo)}
        onClose={onClose}
      />
    );
  }
  if (step === 'erase') {
    return (
      <ConfirmSheet
        title={t('mail.eraseTitle')}
        hint={t('mail.eraseHint')}
        action={t('mail.erase')}
        onConfirm={finishing(actions.erase)}
        onClose={onClose}
      />
    );
  }

  const choices = [
    mail.unread
      ? { icon: 'email-open-outline', label: t('mail.markRead'), onPress: () => mark({ unread: false }) }
      : { icon: 'email-mark-as-unread', label: t('mail.markUnread'), onPress: () => mark({ unread: true }) },
    mail.flagged
      ? { icon: 'flag-off-outline', label: t('mail.unflag'), onPress: () => mark({ flagged: false }) }
      : { icon: 'flag-outline', label: t('mail.flag'), onPress: () => mark({ flagged: true }) },
    { icon: 'folder-move-outline', label: t('mail.move'), onPress: () => setStep('move') },
    role !== 'archive' && { icon: 'archive-outline', label: t('mail.archive'), onPress: finishing(actions.archive) },
    role === 'trash'
      ? { icon: 'delete-forever-outline', label: t('mail.erase'), destructive: true, onPress: () => setStep('erase') }
      : { icon: 'trash-can-outline', label: t('common.delete'), destructive: true, onPress: finishing(actions.trash) },
  ];
  return (
    <Sheet label={mail.subject || t('mail.noSubject')} onClose={onClose}>
      {choices.filter(Boolean).map((choice) => (
        <SheetAction key={choice.icon} disabled={!online} {...choice} />
      ))}
    </Sheet>
  );
}
