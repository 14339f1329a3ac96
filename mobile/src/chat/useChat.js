import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeError } from '../api/errors.js';
import { useToast } from '../components/Toast.js';
import { useWorkspace } from '../session/context.js';
import { oncePer } from '../session/oncePer.js';
import { createChatClient } from './client/index.js';

const chatOf = oncePer(({ device, session, http, onWipe }) => {
  const socketUrl = `${device.serverUrl.replace(/^http/, 'ws')}/chat`;
  const chat = createChatClient({
    userId: session.store.getState().user.id,
    http,
    openSocket() {
      const { token, policy } = session.store.getState();
      return device.openSocket(`${socketUrl}?token=${token}&policyVersion=${policy.version}`);
    },
    timers: globalThis,
    now: () => device.clock.now(),
    random: Math.random,
  });
  onWipe(chat.close);
  return chat;
});

export const useChat = () => chatOf(useWorkspace());

export const useChatState = (select) => useStore(useChat().store, select);

export const useRoom = (roomId) => useChatState(({ rooms }) => rooms[roomId]);

export const useRoomUnread = (roomId) => useChatState(({ unread }) => unread[roomId]?.count ?? 0);

/** Gives `report(error)`, for an action that has no form to show its failure in. */
export function useReportFailure() {
  const { t } = useTranslation();
  const toast = useToast();
  return (error) => toast({ icon: 'alert-circle-outline', message: describeError(t, error) });
}
