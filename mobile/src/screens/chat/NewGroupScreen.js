import { zodResolver } from '@hookform/resolvers/zod';
import { roomTitleSchema } from '@inro/rules/chat.js';
import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createRoom } from '../../api/chat.js';
import { useApiMutation } from '../../api/hooks.js';
import { useReportFailure } from '../../chat/useChat.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { space } from '../../theme/tokens.js';
import { GroupNameField } from './GroupNameField.js';
import { PeoplePicker } from './PeoplePicker.js';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(roomTitleSchema), defaultValues: { title: '' } });
  const creation = useApiMutation(createRoom, { onError: useReportFailure() });
  const create = (memberIds) => form.handleSubmit(({ title }) => creation.mutate({ title, memberIds }))();
  if (creation.data) return <Redirect href={`/chat/${creation.data.id}`} />;
  return (
    <Screen header={<Header title={t('chat.newGroup')} />}>
      <GroupNameField control={form.control} style={{ margin: space.gutter, marginTop: 0 }} />
      <PeoplePicker action={t('chat.createGroup')} busy={creation.isPending} onDone={create} />
      <DiscardGuard unsaved={form.formState.isDirty} />
    </Screen>
  );
}
