import { router } from 'expo-router';
import { listContacts } from '../../../api/contacts.js';
import { fetchPeople } from '../../../api/directory.js';
import { useApiList } from '../../../api/hooks.js';
import { listMail } from '../../../api/mail.js';
import { MessageHitRow } from '../../../chat/MessageHitRow.js';
import { RoomRow } from '../../../chat/RoomRow.js';
import { useMessageSearch } from '../../../chat/useMessageSearch.js';
import { useRooms } from '../../../chat/useRooms.js';
import { ContactRow } from '../../../contacts/ContactRow.js';
import { PersonRow } from '../../../directory/PersonRow.js';
import { MailRow } from '../../../mail/MailRow.js';
import { mailKeys } from '../../../mail/queryKeys.js';
import { usePlaces } from '../../../navigation/places.js';

const ROWS = {
  people: (person) => <PersonRow withUnit person={person} />,
  chats: (room) => <RoomRow room={room} />,
  messages: (hit, q) => <MessageHitRow withRoom hit={hit} q={q} />,
  mail: (mail) => <MailRow mail={mail} onPress={() => router.push(`/mail/${mail.id}`)} />,
  contacts: (contact) => <ContactRow contact={contact} />,
};

/** One query for each place that the policy offers, so a slow mail server holds up no other result. */
export function useSearchSections(q) {
  const offered = usePlaces().map(({ name }) => name);
  const within = (place) => ({ enabled: offered.includes(place) });
  const queries = {
    people: useApiList(['directory', 'people'], fetchPeople, { q }, within('directory')),
    chats: useRooms({ q }, within('chat')),
    messages: useMessageSearch({ q: offered.includes('chat') ? q : '' }),
    mail: useApiList(mailKeys.lists, listMail, { folder: 'INBOX', q }, within('mail')),
    contacts: useApiList(['contacts', 'list'], listContacts, { q }, within('contacts')),
  };
  return Object.entries(queries)
    .filter(([, query]) => query.isEnabled && query.error?.code !== 'connector_not_connected')
    .map(([name, query]) => ({ name, query, renderRow: (item) => ROWS[name](item, q) }));
}
