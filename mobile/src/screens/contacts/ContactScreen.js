import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteContact, fetchContact } from '../../api/contacts.js';
import { describeError } from '../../api/errors.js';
import { useApiMutation, useApiQuery } from '../../api/hooks.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { goBack, Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { useToast } from '../../components/Toast.js';
import { useOnline } from '../../session/context.js';
import { ContactProfile } from './ContactProfile.js';

export function ContactScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { contactId } = useLocalSearchParams();
  const [confirming, setConfirming] = useState(false);
  const query = useApiQuery(['contacts', 'contact'], fetchContact, contactId, { staleTime: 0 });
  const deleting = useApiMutation(deleteContact, { invalidates: [['contacts']] });
  const disabled = !useOnline() || deleting.isPending;
  const edit = () => router.push({ pathname: '/contacts/edit', params: { contactId } });

  function onDeleted() {
    toast({ icon: 'trash-can-outline', message: t('contacts.deleted') });
    goBack();
  }

  return (
    <Screen
      header={
        <Header title={t('contacts.contact')}>
          {query.data?.writable && !query.error && (
            <IconButton icon="pencil-outline" label={t('common.edit')} disabled={disabled} onPress={edit} />
          )}
        </Header>
      }
    >
      {deleting.error && <Banner inset kind="error" message={describeError(t, deleting.error)} />}
      <QueryView query={query}>
        {(contact) => (
          <ScrollBody>
            <ContactProfile contact={contact} />
            {contact.writable && (
              <Button
                kind="danger"
                icon="trash-can-outline"
                label={t('contacts.deleteContact')}
                disabled={disabled || query.isFetching}
                onPress={() => setConfirming(true)}
              />
            )}
            {confirming && (
              <ConfirmSheet
                title={t('contacts.deleteQuestion')}
                hint={t('contacts.deleteHint')}
                action={t('common.delete')}
                onConfirm={() => deleting.mutate(contact, { onSuccess: onDeleted })}
                onClose={() => setConfirming(false)}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
