import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWorkspace } from '../session/context.js';

/** `fetch(http, input)` as a query, cached under `[...key, input]`. */
export function useApiQuery(key, fetch, input, options) {
  const { http } = useWorkspace();
  return useQuery({ queryKey: [...key, input], queryFn: () => fetch(http, input), ...options });
}

/** `fetchPage(http, {...input, cursor})` as an infinite query, with its pages joined in `items`. */
export function useApiList(key, fetchPage, input, options) {
  const { http } = useWorkspace();
  const query = useInfiniteQuery({
    queryKey: [...key, input],
    queryFn: ({ pageParam }) => fetchPage(http, { ...input, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/** `change(http, input)` as a mutation. Queries under the keys in `invalidates` then load again. */
export function useApiMutation(change, { invalidates = [], ...options } = {}) {
  const { http, queryClient } = useWorkspace();
  return useMutation({
    mutationFn: (input) => change(http, input),
    onSettled: () => invalidates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
    ...options,
  });
}
