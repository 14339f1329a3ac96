import { ErrorState } from './ErrorState.js';
import { ScrollBody } from './Screen.js';
import { Skeleton } from './Skeleton.js';

const UNREACHABLE = { code: 'unreachable' };

/** `children(data)` once a query has data; until then a skeleton, or the error with Retry. */
export function QueryView({ query, children }) {
  const error = query.isPaused ? UNREACHABLE : query.error;
  // What one may no longer see must not stay on screen from the cache.
  if (query.data !== undefined && error?.code !== 'not_found') return children(query.data);
  if (!error || query.isFetching) return <Skeleton />;
  return (
    <ScrollBody>
      <ErrorState error={error} onRetry={query.refetch} />
    </ScrollBody>
  );
}
