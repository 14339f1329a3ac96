import { fetchUnits } from '../api/directory.js';
import { useApiQuery } from '../api/hooks.js';
import { useLocalPrefs, usePolicy, useRuntime } from '../session/context.js';

const fetchUnit = async (http, unitId) => (await fetchUnits(http, { ids: unitId })).items[0] ?? null;

/** Null for no filter, and for one whose unit has been removed. */
function useUsable(filter) {
  const query = useApiQuery(['directory', 'unit'], fetchUnit, filter?.unitId, { enabled: Boolean(filter?.unitId) });
  if (!filter || query.data === null) return null;
  return { filter, unit: query.data, pendingQuery: filter.unitId && !query.data ? query : null };
}

/**
 * The `filter` in force, with its `unit`: the person's own, else the company's, else none. It is not settled while
 * there is a `pendingQuery`. `setFilter(null)` goes back to the company's, and `setFilter({})` shows everyone.
 */
export function useDirectoryFilter() {
  const { localPrefs } = useRuntime();
  const own = useUsable(useLocalPrefs((prefs) => prefs.filterOverride));
  const company = useUsable(usePolicy().defaultDirectoryFilter) ?? { filter: {} };
  return {
    ...(own ?? company),
    company,
    isOverridden: own !== null,
    setFilter: (filterOverride) => localPrefs.setState({ filterOverride }),
  };
}

export const isEveryone = (filter) => !filter.unitId && !filter.role;
