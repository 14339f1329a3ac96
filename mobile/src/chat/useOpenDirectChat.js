import { router } from 'expo-router';
import { createRoom } from '../api/chat.js';
import { useApiMutation } from '../api/hooks.js';
import { useReportFailure } from './useChat.js';

/** Gives `open(userId)`, which goes to the direct room with that colleague, making it if need be. */
export function useOpenDirectChat(navigate = router.push) {
  const { mutate, isPending } = useApiMutation(createRoom, {
    onSuccess: (room) => navigate(`/chat/${room.id}`),
    onError: useReportFailure(),
  });
  return (userId) => isPending || mutate({ memberIds: [userId] });
}
