import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks.js';
import { useChat, useChatState, useRoom } from '../../chat/useChat.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Header } from '../../components/Header.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Conversation } from './conversation/Conversation.js';
import { RoomHeader } from './conversation/RoomHeader.js';

const ONCE_A_VISIT = { gcTime: 0, staleTime: Infinity, refetchOnMount: 'always' };
const NO_LONGER_A_MEMBER = { code: 'not_found' };

/** `at` is the position of a message to show, as search gives it. */
export function ConversationScreen() {
  const { t } = useTranslation();
  const { roomId, at } = useLocalSearchParams();
  const position = Number(at) || undefined;
  const chat = useChat();
  const room = useRoom(roomId);
  const timeline = useChatState(({ timelines }) => timelines[roomId]);
  const outbox = useChatState((state) => state.outbox);
  useEffect(() => chat.keepOpen(roomId), [chat, roomId]);
  const entry = useApiQuery(
    ['conversation'],
    () => chat.enterRoom(roomId, position),
    { roomId, position },
    ONCE_A_VISIT,
  );

  // Offline, what is left from the last visit can still be read.
  if (room && timeline && (entry.data || !entry.isFetching)) {
    return (
      <Conversation
        key={roomId}
        room={room}
        timeline={timeline}
        outbox={outbox}
        asFound={entry.data}
        sought={position}
      />
    );
  }
  return (
    <Screen header={room ? <RoomHeader room={room} /> : <Header title={t('common.places.chat')} />}>
      <QueryView query={entry}>{() => <ErrorState error={NO_LONGER_A_MEMBER} />}</QueryView>
    </Screen>
  );
}
