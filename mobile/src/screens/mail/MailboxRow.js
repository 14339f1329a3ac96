import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MailRow } from '../../mail/MailRow.js';
import { useMailActions } from '../../mail/useMailActions.js';
import { useOnline } from '../../session/context.js';
import { Swipeable } from './Swipeable.js';

/** A mail with its gestures. `role` is that of the folder which the list shows. */
export function MailboxRow({ mail, role, onMenu }) {
  const { t } = useTranslation();
  const actions = useMailActions();
  const online = useOnline();
  const archive = { icon: 'archive-outline', label: t('mail.archive'), tint: 'teal', run: () => actions.archive(mail) };
  const trash = { icon: 'trash-can-outline', label: t('common.delete'), tint: 'rose', run: () => actions.trash(mail) };
  const canArchive = !['archive', 'all', 'drafts'].includes(role);
  const open = () => router.push(role === 'drafts' ? `/mail/compose?mode=draft&id=${mail.id}` : `/mail/${mail.id}`);

  return (
    <Swipeable start={online && canArchive && archive} end={online && role !== 'trash' && trash}>
      {(isSwiping) => (
        <MailRow
          mail={mail}
          isOutgoing={role === 'sent' || role === 'drafts'}
          onPress={() => isSwiping || open()}
          onLongPress={() => isSwiping || onMenu(mail)}
        />
      )}
    </Swipeable>
  );
}
