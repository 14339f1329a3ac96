function createSignal(value) {
  const listeners = new Set();
  return {
    current: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    change(next) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
  };
}

/** A device for Jest. `appState.change(…)` and `network.change(…)` play the phone's events. */
export function createTestDevice(parts) {
  const disk = new Map();
  return {
    platform: 'android',
    language: 'en',
    clock: { now: Date.now },
    keystore: {
      read: async () => disk.get('token') ?? null,
      write: async (token) => disk.set('token', token),
      erase: async () => disk.delete('token'),
    },
    prefsStorage: { getItem: (key) => disk.get(key) ?? null, setItem: (key, value) => disk.set(key, value) },
    appState: createSignal('active'),
    network: createSignal(true),
    clipboard: { write() {}, clear() {}, onCopy: createSignal().subscribe, blockShortcuts() {}, confine() {} },
    screenLock: { isSet: async () => true, unlock: async () => true },
    guardScreen: async () => {},
    findInstalledApps: async () => [],
    ...parts,
  };
}
