import { QueryClient } from '@tanstack/react-query';

const FRESH_MS = 30_000;

/**
 * Holds all work data while the app is open for work. A wipe cancels its requests and discards it whole, so an
 * answer that arrives late has nowhere to land. Keep a store in it with `oncePer((workspace) => …)`, and release
 * whatever lives outside JavaScript's memory in `onWipe`.
 */
export function createWorkspace({ device, session }) {
  const requests = new AbortController();
  const cleanUps = [() => device.clipboard.clear()];
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: FRESH_MS },
      // A change must fail at once when offline, not wait in a queue that a wipe would lose.
      mutations: { networkMode: 'always' },
    },
  });

  return {
    device,
    session,
    queryClient,
    http: session.http.until(requests.signal),
    onWipe: (cleanUp) => void (requests.signal.aborted ? cleanUp() : cleanUps.push(cleanUp)),
    wipe() {
      requests.abort();
      // Emptied as well as dropped, because one stray reference would otherwise keep their content in memory.
      for (const query of queryClient.getQueryCache().getAll()) query.reset();
      queryClient.clear();
      return Promise.allSettled(cleanUps.splice(0).map(async (cleanUp) => cleanUp()));
    },
  };
}
