// Session storage belongs to one tab, so two tabs are two phones.
export const containerStandIns = () => ({
  clock: { now: Date.now },
  keystore: {
    read: async () => sessionStorage.getItem('token'),
    write: async (token) => sessionStorage.setItem('token', token),
    erase: async () => sessionStorage.removeItem('token'),
  },
  prefsStorage: sessionStorage,
});
