import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchBranch } from '../../api/directory.js';
import { useApiList } from '../../api/hooks.js';
import { useWorkspace } from '../../session/context.js';

const statusRow = (unitId, depth, row) => ({ id: `after ${unitId}`, depth, ...row });

/**
 * The tree under a filter as flat `rows`, each with a `kind`, a `depth` and perhaps an `onPress`. The top level pages
 * as it is scrolled; an opened unit pages by a row of its own, so that what lies below it stays within reach.
 */
export function useTree(filter, enabled) {
  const { http } = useWorkspace();
  const queryClient = useQueryClient();
  const top = useApiList(['directory', 'top'], fetchBranch, filter, { enabled });
  const [foldedTopId, setFoldedTopId] = useState(null);
  const [openPages, setOpenPages] = useState([]);
  const pageQueries = useQueries({
    queries: openPages.map((page) => {
      const input = { ...filter, ...page };
      return { queryKey: ['directory', 'branch', input], queryFn: () => fetchBranch(http, input) };
    }),
  });

  const open = (page) => setOpenPages([...openPages, page]);
  const close = (unitId) => setOpenPages(openPages.filter((page) => page.unitId !== unitId));

  function rowAfter(unitId, depth, { data, isFetching, refetch }) {
    if (!data)
      return statusRow(unitId, depth, isFetching ? { kind: 'loading' } : { kind: 'failed', onPress: () => refetch() });
    if (!data.nextCursor || !data.unit) return [];
    return statusRow(unitId, depth, { kind: 'more', onPress: () => open({ unitId, cursor: data.nextCursor }) });
  }

  // Pages loaded on either side of a change can hold the same person or unit.
  const listed = new Set();
  function rowsOf(items, depth) {
    return items.flatMap((item) => {
      if (listed.has(item.id)) return [];
      listed.add(item.id);
      if (item.kind === 'person') return { ...item, depth };
      const pages = pageQueries.filter((_page, index) => openPages[index].unitId === item.id);
      if (pages.length === 0) return { ...item, depth, isOpen: false, onPress: () => open({ unitId: item.id }) };
      const within = pages.flatMap(({ data }) => (data?.unit ? data.items : []));
      return [{ ...item, depth, isOpen: true, onPress: () => close(item.id) }].concat(
        rowsOf(within, depth + 1),
        rowAfter(item.id, depth + 1, pages[pages.length - 1]),
      );
    });
  }

  const { unit, headCount } = top.data?.pages[0] ?? {};
  function topRows() {
    if (!unit || headCount === 0) return rowsOf(top.items, 0);
    const isOpen = foldedTopId !== unit.id;
    const onPress = () => setFoldedTopId(isOpen ? unit.id : null);
    return [{ kind: 'unit', ...unit, headCount, depth: 0, isOpen, onPress }, ...(isOpen ? rowsOf(top.items, 1) : [])];
  }

  const refetch = () => queryClient.invalidateQueries({ queryKey: ['directory'] });
  return { query: { ...top, refetch }, rows: topRows(), headCount };
}
