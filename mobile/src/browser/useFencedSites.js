import { useEffect } from 'react';
import { fetchSites } from '../api/browser.js';
import { ApiError } from '../api/errors.js';
import { useApiQuery } from '../api/hooks.js';
import { usePolicy, useWorkspace } from '../session/context.js';
import { oncePer } from '../session/oncePer.js';

const eraseOnWipe = oncePer((workspace) => workspace.onWipe(() => workspace.device.browser.erase()));

/** A query for how sites are reached. It has data only once the fence stands, and follows the policy. */
export function useFencedSites() {
  const workspace = useWorkspace();
  const { version } = usePolicy();

  async function fetchAndFence(http) {
    const sites = await fetchSites(http);
    eraseOnWipe(workspace);
    await workspace.device.browser
      .fence(sites.reachable)
      .catch(() => Promise.reject(new ApiError({ code: 'unfenced' })));
    return sites;
  }

  const query = useApiQuery(['browser', 'sites'], fetchAndFence);
  const { refetch } = query;
  const isBehind = query.data?.policyVersion < version;
  useEffect(() => void (isBehind && refetch()), [isBehind, version, refetch]);
  return query;
}
