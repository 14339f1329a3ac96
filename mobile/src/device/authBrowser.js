import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL = 'inro://auth-return';

export const authBrowserAdapters = () => ({
  authBrowser: {
    returnUrl: RETURN_URL,
    /** The address at which the flow came back, or null if the person left it. */
    open: async (url) => (await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true })).url ?? null,
  },
});
