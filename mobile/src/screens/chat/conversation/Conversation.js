import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { toRows } from '../../../chat/rows.js';
import { IconButton } from '../../../components/IconButton.js';
import { Screen } from '../../../components/Screen.js';
import { useUser } from '../../../session/context.js';
import { RoomMenu } from '../RoomMenu.js';
import { RoomSearchSheet } from '../RoomSearchSheet.js';
import { Composer } from './Composer.js';
import { MessageList } from './MessageList.js';
import { MessageMenu } from './MessageMenu.js';
import { RoomHeader } from './RoomHeader.js';
import { useJumps } from './useJumps.js';

/** `asFound` is the room as it was on entering, which fixes the unread divider for the visit. */
export function Conversation({ room, timeline, outbox, asFound, sought }) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const { messages } = timeline;
  const rows = useMemo(
    () => toRows({ room, messages, outbox, asFound, userId }),
    [room, messages, outbox, asFound, userId],
  );
  const jumps = useJumps({ room, rows, sought });
  const [sheet, setSheet] = useState(null);
  const [heldKey, setHeldKey] = useState(null);
  const [intent, setIntent] = useState(null);

  const held = rows.find(({ key }) => key === heldKey)?.message;
  const subject = intent && (messages.find(({ id }) => id === intent.message.id) ?? intent.message);
  const subjectOf = (action) => (intent?.action === action && !subject.deleted ? subject : null);

  return (
    <Screen
      header={
        <RoomHeader room={room}>
          <IconButton icon="magnify" label={t('chat.searchRoom')} onPress={() => setSheet('search')} />
          <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setSheet('menu')} />
        </RoomHeader>
      }
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <MessageList key={timeline.run} room={room} timeline={timeline} rows={rows} {...jumps} onHold={setHeldKey} />
        <Composer
          room={room}
          original={subjectOf('reply')}
          edited={subjectOf('edit')}
          onSent={jumps.jumpToLatest}
          onIntentEnd={() => setIntent(null)}
        />
      </KeyboardAvoidingView>
      {held && !held.deleted && (
        <MessageMenu
          message={held}
          onIntent={(action) => setIntent({ action, message: held })}
          onClose={() => setHeldKey(null)}
        />
      )}
      {sheet === 'search' && <RoomSearchSheet roomId={room.id} onJump={jumps.jumpTo} onClose={() => setSheet(null)} />}
      {sheet === 'menu' && (
        <RoomMenu roomId={room.id} onLeft={() => router.dismissTo('/chat')} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
