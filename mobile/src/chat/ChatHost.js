import { useEffect } from 'react';
import { useOnline, useSession, useWorkspace } from '../session/context.js';
import { MessageBanner } from './MessageBanner.js';
import { useChat } from './useChat.js';
import { useSocketEvent } from './useSocketEvent.js';

const isLoadedRoomList = ({ queryKey: [, name, input], state }) => name === 'rooms' && !input.q && !state.error;

/** Holds the socket open for as long as the app is open for work, and tells the session what comes over it. */
export function ChatHost() {
  const { device, session, queryClient } = useWorkspace();
  const chat = useChat();
  const online = useOnline();
  const enabled = useSession((state) => state.policy?.features.chat);

  useSocketEvent('ready', () => online || session.recheck());
  useSocketEvent('policy', session.onPolicyEvent);
  useSocketEvent('error', ({ code, clientId }) => clientId || session.onRefusal(code));
  // A phone's socket cannot read why it was refused. Asking over HTTP finds out, and refreshes an old token.
  useSocketEvent('down', ({ wasReady }) => wasReady || session.recheck());
  useSocketEvent('synced', ({ holdsAllRooms }) =>
    queryClient.invalidateQueries({
      queryKey: ['chat'],
      predicate: (query) => !(holdsAllRooms && isLoadedRoomList(query)),
    }),
  );
  useSocketEvent('room', ({ roomId }) => queryClient.invalidateQueries({ queryKey: ['chat', 'members', roomId] }));

  // A spell in the background often kills a socket without closing it.
  useEffect(() => {
    chat.start({ enabled });
    return device.appState.subscribe((state) => state === 'active' && chat.start({ enabled }));
  }, [chat, device, enabled]);
  useEffect(() => chat.setOnline(online), [chat, online]);

  return enabled ? <MessageBanner /> : null;
}
