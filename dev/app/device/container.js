import { clipboardStandIn } from './clipboard.js';

/** Calls `listener` whenever `read()` changes with the phone or with the tab's visibility. */
function follow(phone, read, listener) {
  let known = read();
  function compare() {
    if (read() !== known) listener((known = read()));
  }
  const unsubscribe = phone.subscribe(compare);
  document.addEventListener('visibilitychange', compare);
  return () => {
    unsubscribe();
    document.removeEventListener('visibilitychange', compare);
  };
}

function failRequestsWhileOffline(phone) {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (phone.getState().online) super.send(body);
      else this.dispatchEvent(new ProgressEvent('error'));
    }
  };
}

// Session storage belongs to one tab, so two tabs are two phones.
const storage = {
  keystore: {
    read: async () => sessionStorage.getItem('token'),
    write: async (token) => sessionStorage.setItem('token', token),
    erase: async () => sessionStorage.removeItem('token'),
  },
  prefsStorage: {
    getItem: (key) => sessionStorage.getItem(key),
    setItem: (key, value) => sessionStorage.setItem(key, value),
    getAllKeys: () => Object.keys(sessionStorage).filter((key) => key !== 'token'),
  },
};

export function containerStandIns(phone) {
  // `screenLock` is `accepts`, `refuses` or `none`.
  phone.declare({ online: true, clockOffsetMs: 0, installedApps: [], appListPermission: true, screenLock: 'accepts' });
  // Opening an app brings it to the front.
  phone.setState({ appState: window.phoneSetUp?.appState ?? 'active' });
  failRequestsWhileOffline(phone);

  const state = phone.getState;
  const appState = () => (document.hidden ? 'background' : state().appState);
  return {
    ...storage,
    clock: { now: () => Date.now() + state().clockOffsetMs },
    appState: { current: appState, subscribe: (listener) => follow(phone, appState, listener) },
    network: {
      subscribe(listener) {
        listener(state().online);
        return follow(phone, () => state().online, listener);
      },
    },
    clipboard: clipboardStandIn(phone),
    screenLock: {
      isSet: async () => state().screenLock !== 'none',
      unlock: async () => state().screenLock === 'accepts',
    },
    guardScreen: async () => phone.setState({ screenGuarded: true }),
    findInstalledApps: async (packages) =>
      state().appListPermission ? packages.filter((name) => state().installedApps.includes(name)) : null,
  };
}
