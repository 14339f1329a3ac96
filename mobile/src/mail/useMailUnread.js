import { enabledConnectors } from '@inro/rules/connectors.js';
import { MINUTE } from '@inro/rules/limits.js';
import { useQuery } from '@tanstack/react-query';
import { fetchMailUnread } from '../api/mail.js';
import { usePolicy, useWorkspace } from '../session/context.js';
import { mailKeys } from './queryKeys.js';

async function checkInbox({ http, queryClient }) {
  const before = queryClient.getQueryData(mailKeys.unread);
  const inbox = await fetchMailUnread(http);
  if (before && before.state !== inbox.state) {
    for (const queryKey of [mailKeys.lists, mailKeys.folders]) {
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }
  return inbox;
}

/** The inbox's unread count. Asking for it also brings newly arrived mail into the lists. */
export function useMailUnread() {
  const workspace = useWorkspace();
  const policy = usePolicy();
  const { data } = useQuery({
    queryKey: mailKeys.unread,
    queryFn: () => checkInbox(workspace),
    enabled: enabledConnectors(policy, 'mail').length > 0,
    refetchInterval: MINUTE,
  });
  return data?.unread ?? 0;
}
