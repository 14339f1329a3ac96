import { zodResolver } from '@hookform/resolvers/zod';
import { roomTitleSchema } from '@inro/rules/chat.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeMember, renameRoom } from '../../api/chat.js';
import { describeError } from '../../api/errors.js';
import { useApiMutation } from '../../api/hooks.js';
import { useChat, useReportFailure, useRoom, useRoomUnread } from '../../chat/useChat.js';
import { Button } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { FieldError } from '../../components/Field.js';
import { Sheet, SheetAction } from '../../components/Sheet.js';
import { useOnline, useUser } from '../../session/context.js';
import { space } from '../../theme/tokens.js';
import { GroupNameField } from './GroupNameField.js';

function RenameSheet({ room, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const form = useForm({ resolver: zodResolver(roomTitleSchema), defaultValues: { title: room.title } });
  const rename = useApiMutation(renameRoom, { onSuccess: onClose });
  const save = form.handleSubmit(({ title }) => rename.mutate({ roomId: room.id, title }));
  return (
    <Sheet title={t('chat.rename')} onClose={onClose}>
      <View style={{ gap: space.card }}>
        <GroupNameField autoFocus control={form.control} />
        <FieldError>{rename.error && describeError(t, rename.error)}</FieldError>
        <Button label={t('common.save')} busy={rename.isPending} disabled={!online} onPress={save} />
      </View>
    </Sheet>
  );
}

export function RoomMenu({ roomId, onLeft, onClose }) {
  const { t } = useTranslation();
  const chat = useChat();
  const room = useRoom(roomId);
  const unread = useRoomUnread(roomId);
  const user = useUser();
  const online = useOnline();
  const report = useReportFailure();
  const leave = useApiMutation(removeMember, { onSuccess: onLeft, onError: report });
  const [step, setStep] = useState(null);
  if (!room) return null;

  if (step === 'rename') return <RenameSheet room={room} onClose={onClose} />;
  if (step === 'leave') {
    return (
      <ConfirmSheet
        icon="logout"
        title={t('chat.leaveTitle', { name: room.title })}
        hint={t('chat.leaveHint')}
        action={t('chat.leave')}
        onConfirm={() => leave.mutate({ roomId, userId: user.id })}
        onClose={onClose}
      />
    );
  }

  const closing = (action) => () => {
    onClose();
    action();
  };
  const toggle = (setting) => closing(() => chat.changeSettings(roomId, { [setting]: !room[setting] }).catch(report));
  const isGroup = room.kind === 'group';
  const actions = [
    unread > 0 && { name: 'markRead', icon: 'check-all', onPress: closing(() => chat.markRead(roomId)) },
    room.pinned
      ? { name: 'unpin', icon: 'pin-off-outline', onPress: toggle('pinned') }
      : { name: 'pin', icon: 'pin-outline', onPress: toggle('pinned') },
    room.muted
      ? { name: 'unmute', icon: 'bell-outline', onPress: toggle('muted') }
      : { name: 'mute', icon: 'bell-off-outline', onPress: toggle('muted') },
    isGroup && {
      name: 'members',
      icon: 'account-multiple-outline',
      onPress: closing(() => router.push(`/chat/${roomId}/members`)),
    },
    isGroup && { name: 'rename', icon: 'pencil-outline', onPress: () => setStep('rename') },
    isGroup && { name: 'leave', icon: 'logout', destructive: true, onPress: () => setStep('leave') },
  ];
  return (
    <Sheet title={room.title} onClose={onClose}>
      {actions.filter(Boolean).map(({ name, ...action }) => (
        <SheetAction key={name} label={t(`chat.${name}`)} disabled={!online} {...action} />
      ))}
    </Sheet>
  );
}
