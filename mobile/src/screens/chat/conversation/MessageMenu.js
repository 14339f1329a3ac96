import { deleteRefusal, editRefusal } from '@inro/rules/chat.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listMembers } from '../../../api/chat.js';
import { describeError } from '../../../api/errors.js';
import { useApiList } from '../../../api/hooks.js';
import { useChat, useReportFailure } from '../../../chat/useChat.js';
import { ConfirmSheet } from '../../../components/ConfirmSheet.js';
import { QueryList } from '../../../components/QueryList.js';
import { Sheet, SheetAction } from '../../../components/Sheet.js';
import { useOnline, useUser } from '../../../session/context.js';
import { useCopy } from '../../../session/useCopy.js';
import { PersonRow } from '../PersonRow.js';
import { Quote } from './Quote.js';
import { ReactionPicker } from './Reactions.js';

/** What a long press offers. `onIntent` gets `reply` or `edit`, which the composer carries on with. */
export function MessageMenu({ message, onIntent, onClose }) {
  const { t } = useTranslation();
  const chat = useChat();
  const userId = useUser().id;
  const online = useOnline();
  const copy = useCopy();
  const report = useReportFailure();
  const [step, setStep] = useState(null);
  const { id, roomId, failure } = message;
  const isStored = Boolean(id);
  const isOwn = isStored && message.senderId === userId;
  const readers = useApiList(['chat', 'readers'], listMembers, { roomId, readOf: id }, { enabled: isOwn, gcTime: 0 });
  const count = readers.data?.pages[0].total;
  const readBy = count === undefined ? t('chat.readBy') : t('chat.readByCount', { count });

  if (step === 'readers') {
    return (
      <Sheet tall title={readBy} onClose={onClose}>
        <QueryList
          query={readers}
          empty={{ icon: 'check', title: t('chat.nobodyRead'), hint: t('chat.nobodyReadHint') }}
          renderRow={(person) => <PersonRow person={person} />}
        />
      </Sheet>
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        title={t('chat.deleteTitle')}
        hint={t('chat.deleteHint')}
        action={t('chat.deleteForEveryone')}
        onConfirm={() => chat.delete(id).catch(report)}
        onClose={onClose}
      />
    );
  }

  const closing = (action) => () => {
    onClose();
    action();
  };
  const canEdit = isStored && !editRefusal(message, userId);
  const canDelete = isStored && !deleteRefusal(message, userId);
  const removal = { icon: 'trash-can-outline', destructive: true };
  const actions = [
    failure && { icon: 'refresh', label: t('common.retry'), onPress: closing(() => chat.retry(message)) },
    isStored && { icon: 'reply-outline', label: t('chat.reply'), onPress: closing(() => onIntent('reply')) },
    copy && {
      icon: 'content-copy',
      label: t('common.copy'),
      disabled: false,
      onPress: closing(() => copy(message.body)),
    },
    canEdit && { icon: 'pencil-outline', label: t('common.edit'), onPress: closing(() => onIntent('edit')) },
    isOwn && { icon: 'check-all', label: readBy, onPress: () => setStep('readers') },
    canDelete && { ...removal, label: t('common.delete'), onPress: () => setStep('delete') },
    failure && {
      ...removal,
      label: t('common.discard'),
      disabled: false,
      onPress: closing(() => chat.discard(message.clientId)),
    },
  ];
  return (
    <Sheet
      label={t('chat.messageActions')}
      title={failure && t('chat.status.failed')}
      hint={failure && describeError(t, { code: failure })}
      onClose={onClose}
    >
      <Quote message={message} lines={3} style={{ marginTop: 4, paddingVertical: 8 }} />
      {isStored && <ReactionPicker message={message} onPicked={onClose} />}
      {actions.filter(Boolean).map((action) => (
        <SheetAction key={action.icon} disabled={!online} {...action} />
      ))}
    </Sheet>
  );
}
