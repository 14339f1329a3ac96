import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar.js';
import { QueryList } from '../components/QueryList.js';
import { Row } from '../components/Row.js';
import { SearchField, useSearch } from '../components/SearchField.js';
import { Sheet, SheetAction } from '../components/Sheet.js';
import { useOnline } from '../session/context.js';
import { outgoingMessage } from './outgoing.js';
import { useChat } from './useChat.js';
import { useRooms } from './useRooms.js';

/** Sends a FileItem to a room of the person's choice, and goes there. */
export function SendToChatSheet({ file, onClose }) {
  const { t } = useTranslation();
  const chat = useChat();
  const online = useOnline();
  const { q, field } = useSearch();
  const rooms = useRooms({ q });
  const [chosen, setChosen] = useState(null);

  function send() {
    chat.send(outgoingMessage({ roomId: chosen.id, file }));
    onClose();
    router.push(`/chat/${chosen.id}`);
  }

  if (chosen) {
    return (
      <Sheet title={t('chat.sendTo', { name: chosen.title })} hint={file.name} onClose={onClose}>
        <SheetAction icon="send-outline" label={t('chat.send')} disabled={!online} onPress={send} />
        <SheetAction icon="arrow-left" label={t('chat.chooseAnother')} onPress={() => setChosen(null)} />
      </Sheet>
    );
  }
  return (
    <Sheet tall title={t('chat.sendToChat')} hint={file.name} onClose={onClose}>
      <SearchField placeholder={t('chat.searchChats')} {...field} />
      <QueryList
        query={rooms}
        filtered={q !== ''}
        empty={{ icon: 'chat-outline', title: t('chat.noChats'), hint: t('chat.noChatsToSendTo') }}
        renderRow={(room) => (
          <Row leading={<Avatar name={room.title} />} title={room.title} onPress={() => setChosen(room)} />
        )}
      />
    </Sheet>
  );
}
