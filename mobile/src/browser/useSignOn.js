import { pathOf } from '@inro/rules/hosts.js';
import { useEffect, useState } from 'react';
import { requestTicket } from '../api/browser.js';
import { useWorkspace } from '../session/context.js';
import { useTabsStore } from './useTabs.js';

const OWN_REASONS = ['site_not_permitted', 'unreachable'];

/** The web view's source for a tab: a ticket for the address that it wants, or the window that opened it. */
export function useSignOn({ id, wanted, windowKey }) {
  const { http } = useWorkspace();
  const store = useTabsStore();
  const [source, setSource] = useState(windowKey && { windowKey });

  useEffect(() => {
    if (!wanted) return;
    let isCurrent = true;
    const { update } = store.getState();
    const url = new URL(wanted.address);
    update(id, { progress: 0.1 });
    requestTicket(http, { host: url.host, path: pathOf(url) }).then(
      (issued) => isCurrent && setSource(issued),
      ({ code }) => {
        const failure = { reason: OWN_REASONS.includes(code) ? code : 'sign_on', address: wanted.address };
        if (isCurrent) update(id, { progress: 1, failure });
      },
    );
    return () => void (isCurrent = false);
  }, [http, store, id, wanted]);

  return source;
}
