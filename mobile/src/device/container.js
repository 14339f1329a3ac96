import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'token';
const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const containerAdapters = () => ({
  clock: { now: Date.now },
  keystore: {
    read: () => SecureStore.getItemAsync(TOKEN_KEY, THIS_PHONE_ONLY),
    write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, THIS_PHONE_ONLY),
    erase: () => SecureStore.deleteItemAsync(TOKEN_KEY, THIS_PHONE_ONLY),
  },
  prefsStorage: AsyncStorage,
});
