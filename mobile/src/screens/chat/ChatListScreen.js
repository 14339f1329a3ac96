import { ROOM_FILTERS } from '@inro/rules/chat.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatState } from '../../chat/useChat.js';
import { useRooms } from '../../chat/useRooms.js';
import { Chip, ChipRow } from '../../components/Chip.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField, useSearch } from '../../components/SearchField.js';
import { MessageHitRow } from '../../chat/MessageHitRow.js';
import { RoomMenu } from './RoomMenu.js';
import { RoomRow } from '../../chat/RoomRow.js';
import { useMessageSearch } from '../../chat/useMessageSearch.js';

/** The rooms with this name, then the messages with these words. */
function SearchResults({ q }) {
  const rooms = useRooms({ q });
  const messages = useMessageSearch({ q });
  return (
    <QueryList
      filtered
      query={rooms.data ? messages : rooms}
      items={[...rooms.items, ...messages.items]}
      renderRow={(item) => (item.roomId ? <MessageHitRow withRoom hit={item} q={q} /> : <RoomRow room={item} />)}
    />
  );
}

function RoomList() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const [menuRoomId, setMenuRoomId] = useState(null);
  const rooms = useRooms({ filter });
  const unreadRooms = useChatState(({ unread }) => Object.values(unread).filter(({ count }) => count > 0).length);
  const labelOf = (name) => [t(`chat.filters.${name}`), name === 'unread' && unreadRooms].filter(Boolean).join(' ');
  const empty =
    filter === 'unread'
      ? { icon: 'check-all', title: t('chat.allRead'), hint: t('chat.allReadHint') }
      : { icon: 'chat-outline', title: t('chat.noChats'), hint: t('chat.noChatsHint') };
  return (
    <>
      <ChipRow>
        {ROOM_FILTERS.map((name) => (
          <Chip key={name} label={labelOf(name)} selected={name === filter} onPress={() => setFilter(name)} />
        ))}
      </ChipRow>
      <QueryList
        query={rooms}
        empty={empty}
        renderRow={(room) => <RoomRow room={room} onLongPress={() => setMenuRoomId(room.id)} />}
      />
      {menuRoomId && <RoomMenu roomId={menuRoomId} onClose={() => setMenuRoomId(null)} />}
    </>
  );
}

export function ChatListScreen() {
  const { t } = useTranslation();
  const { q, field } = useSearch();
  return (
    <Screen
      header={
        <Header large title={t('common.places.chat')}>
          <IconButton filled icon="pencil-outline" label={t('chat.newChat')} onPress={() => router.push('/chat/new')} />
        </Header>
      }
    >
      <SearchField placeholder={t('chat.searchAll')} {...field} />
      {q ? <SearchResults q={q} /> : <RoomList />}
    </Screen>
  );
}
