import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listContacts } from '../../api/contacts.js';
import { useApiList } from '../../api/hooks.js';
import { Banner } from '../../components/Banner.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField, useSearch } from '../../components/SearchField.js';
import { ContactRow } from '../../contacts/ContactRow.js';
import { useOnline } from '../../session/context.js';

export function ContactsScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const { q, field } = useSearch();
  const query = useApiList(['contacts', 'list'], listContacts, { q }, { placeholderData: keepPreviousData });
  const { total, unreadable } = query.data?.pages[0] ?? {};
  return (
    <Screen
      header={
        <Header title={t('common.places.contacts')} subtitle={total > 0 && t('contacts.count', { count: total })}>
          <IconButton
            filled
            icon="plus"
            label={t('contacts.newContact')}
            disabled={!online}
            onPress={() => router.push('/contacts/new')}
          />
        </Header>
      }
    >
      <SearchField placeholder={t('contacts.search')} {...field} />
      {unreadable > 0 && (
        <Banner inset icon="account-alert-outline" message={t('contacts.unreadable', { count: unreadable })} />
      )}
      <QueryList
        query={query}
        filtered={q !== ''}
        renderRow={(contact) => <ContactRow contact={contact} />}
        empty={{ icon: 'card-account-phone-outline', title: t('contacts.empty'), hint: t('contacts.emptyHint') }}
      />
    </Screen>
  );
}
