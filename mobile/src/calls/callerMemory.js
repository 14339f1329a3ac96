import { fetchCallerList, fetchPause } from '../api/calls.js';

const LIST_KEY = ['calls', 'list'];

export const pauseQuery = ({ http }) => ({
  queryKey: ['calls', 'pause'],
  queryFn: () => fetchPause(http),
  gcTime: Infinity,
});

/** What a workspace knows without the server: the directory's `list` of numbers, and the `pause` of blocking. */
export const recall = (workspace) => ({
  list: workspace.queryClient.getQueryData(LIST_KEY),
  pause: workspace.queryClient.getQueryData(pauseQuery(workspace).queryKey),
});

/** Brings both up to date, on a phone whose calls Inro screens. */
export async function memorise(workspace) {
  const { device, session, http, queryClient } = workspace;
  if (!session.store.getState().policy?.features.callerId || !(await device.calls.permissions()).screening) return;
  const queryFn = () => fetchCallerList(http, recall(workspace).list);
  await Promise.all([
    queryClient.prefetchQuery({ queryKey: LIST_KEY, queryFn, gcTime: Infinity, staleTime: 0 }),
    queryClient.prefetchQuery(pauseQuery(workspace)),
  ]);
}
