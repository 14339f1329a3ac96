import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast.js';
import { useWorkspace } from '../session/context.js';
import { memorise } from './callerMemory.js';

/** `granted`, by the name of each permission, and `request(name)`. */
export function useCallPermissions() {
  const { t } = useTranslation();
  const toast = useToast();
  const workspace = useWorkspace();
  const { calls, appState } = workspace.device;
  const { data: granted, refetch } = useQuery({
    queryKey: ['calls', 'permissions'],
    queryFn: calls.permissions,
    networkMode: 'always',
    staleTime: 0,
  });
  // Permissions are also given and taken in the phone's own settings.
  useEffect(() => appState.subscribe((state) => state === 'active' && refetch()), [appState, refetch]);

  async function request(name) {
    await calls.request(name).catch(() => toast({ icon: 'phone-off-outline', message: t('calls.cannotAsk') }));
    await Promise.all([refetch(), memorise(workspace)]);
  }

  return { granted, request };
}
