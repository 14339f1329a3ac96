import { AUTH_RETURN_URL } from '@inro/rules/links.js';
import { openAuthSessionAsync } from 'expo-web-browser';

export const authBrowserAdapters = () => ({
  authBrowser: {
    returnUrl: AUTH_RETURN_URL,
    /** The address at which the flow came back, or null if the person left it. */
    open: async (url) =>
      (await openAuthSessionAsync(url, AUTH_RETURN_URL, { preferEphemeralSession: true })).url ?? null,
  },
});
