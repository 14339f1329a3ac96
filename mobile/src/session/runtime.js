import { createLocalPrefs } from './localPrefs.js';
import { oncePer } from './oncePer.js';
import { createSession } from './session.js';

/** What lives as long as the app's process, with or without a screen. */
export const runtimeOf = oncePer((device) => ({
  device,
  session: createSession(device),
  localPrefs: createLocalPrefs(device),
}));
