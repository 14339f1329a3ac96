import { routeOfLink } from '@inro/rules/links.js';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useDevice, useRuntime } from '../session/context.js';
import { oncePer } from '../session/oncePer.js';

// Outside the workspace, because a link has to outlast Sign-in, the lock and Blocked.
const linksOf = oncePer(() => createStore(() => ({ route: null })));

/** The route of the app link that is waiting to be shown, or null. */
export const useWaitingLink = () => useStore(linksOf(useDevice()), (state) => state.route);

export function useIncomingLinks() {
  const { device, session } = useRuntime();
  useEffect(
    () =>
      device.onLink((address) => {
        const route = routeOfLink(address, device.serverUrl);
        if (route) linksOf(device).setState({ route });
      }),
    [device],
  );
  // Whoever signs in after a deliberate sign-out must not be led to the last person's link.
  useEffect(
    () =>
      session.store.subscribe(({ token, reason }, before) => {
        if (before.token && !token && !reason) linksOf(device).setState({ route: null });
      }),
    [device, session],
  );
}

/**
 * Shows the waiting link, and forgets it only when the person moves on. A link arrives just before the checks that
 * run on returning to the app, and must not be lost if those then lock it.
 */
export function LinkFollower() {
  const { device, session } = useRuntime();
  const route = useWaitingLink();
  const isShowing = usePathname() === route;
  useEffect(() => {
    const links = linksOf(device);
    const isCurrent = () => route && links.getState().route === route && session.store.getState().status === 'active';
    if (isShowing) return () => void (isCurrent() && links.setState({ route: null }));
    if (isCurrent()) router.push(route);
  }, [device, session, route, isShowing]);
  return null;
}
