import { useEffect } from 'react';
import { useDevice, useSession } from './context.js';

/** Keeps work data from leaving by the clipboard. Without a workspace, the clipboard is the person's own business. */
export function useClipboardGuard() {
  const { appState, clipboard } = useDevice();
  const working = useSession((state) => Boolean(state.workspace));
  const forbidden = useSession((state) => working && !state.policy?.copyPasteAllowed);

  useEffect(() => {
    if (working) return appState.subscribe((state) => state === 'background' && clipboard.clear());
  }, [appState, clipboard, working]);

  useEffect(() => {
    clipboard.blockShortcuts(forbidden);
    // Some keyboards have a copy key of their own, which no app can take away.
    if (forbidden) return clipboard.onCopy(() => appState.current() === 'active' && clipboard.clear());
  }, [appState, clipboard, forbidden]);
}
