import { setPhone } from './phones.js';

/** Sends the app to the background, changes the phone meanwhile, and brings the app back. */
export async function awayAndBack(page, change = {}) {
  await setPhone(page, { appState: 'background' });
  await setPhone(page, change);
  await setPhone(page, { appState: 'active' });
}
