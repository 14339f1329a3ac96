import { ErrorState } from './ErrorState.js';
import { ScrollBody } from './Screen.js';
import { Skeleton } from './Skeleton.js';

/** Offline, a query waits instead of failing; to the person it is the same. */
export const failureOf = (query) => (query.isPaused ? { code: 'unreachable' } : query.error);

/** `children(data)` once a query has data; until then a skeleton, or the error with Retry. */
export function QueryView({ query, children }) {
  const error = failureOf(query);
  // What one may no longer see must not stay on screen from the cache.
  if (query.data !== undefined && error?.code !== 'not_found') return children(query.data);
  if (!error || query.isFetching) return <Skeleton />;
  return (
    <ScrollBody>
      <ErrorState error={error} onRetry={query.refetch} />
    </ScrollBody>
  );
}
