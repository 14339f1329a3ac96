import { isUnderWay } from '@inro/rules/files.js';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useApiMutation } from '../../api/hooks.js';
import { followRender, sendPassword, startRender } from '../../api/viewer.js';
import { useWorkspace } from '../../session/context.js';

const POLL_PAUSE_MS = 25;

/** One opening of a file: starts its job and follows it until it settles. */
export function useRenderJob(fileId) {
  const { http, queryClient } = useWorkspace();
  const queryKey = ['viewer', 'job', fileId, useId()];
  const query = useQuery({
    queryKey,
    queryFn() {
      const job = queryClient.getQueryData(queryKey);
      return job ? followRender(http, job) : startRender(http, fileId);
    },
    refetchInterval: ({ state }) => !state.error && isUnderWay(state.data) && POLL_PAUSE_MS,
    staleTime: Infinity,
    gcTime: 0,
  });
  const unlock = useApiMutation(sendPassword, {
    onSuccess: (job) => queryClient.setQueryData(queryKey, job),
    gcTime: 0,
    // Files learns only now that this one is encrypted.
    invalidates: [['files']],
  });
  return { query, unlock, restart: () => queryClient.resetQueries({ queryKey }) };
}
