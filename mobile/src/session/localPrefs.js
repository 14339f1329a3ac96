import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Besides the token, the only thing that Inro writes to disk. */
export const createLocalPrefs = (device) =>
  createStore(
    persist(() => ({ gestureMode: 'full', filterOverride: null }), {
      name: 'localPrefs',
      storage: createJSONStorage(() => device.prefsStorage),
    }),
  );
