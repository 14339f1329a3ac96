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
    ...parts,
  };
}
