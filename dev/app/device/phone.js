import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// The window's name survives a reload, as a phone survives closing an app, and is no storage of the app's.
const windowName = {
  getItem: () => (window.name.startsWith('{') ? window.name : null),
  setItem: (_key, value) => (window.name = value),
};

/** The state of the pretend phone. The panel and the tests change it through `window.phone`; stand-ins follow it. */
export function createPhone() {
  const phone = createStore(
    persist(() => ({ ...window.phoneSetUp }), { name: 'phone', storage: createJSONStorage(() => windowName) }),
  );
  phone.declare = (defaults) => phone.setState((state) => ({ ...defaults, ...state }));
  window.phone = phone;
  return phone;
}
