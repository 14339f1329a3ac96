import AsyncStorage from '@react-native-async-storage/async-storage';
import * as NetInfo from '@react-native-community/netinfo';
import { requireOptionalNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { createClipboard } from './clipboard.js';

const TOKEN_KEY = 'token';
const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Null on iOS.
const nativeContainer = requireOptionalNativeModule('InroContainer');

const keystore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, THIS_PHONE_ONLY),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, THIS_PHONE_ONLY),
  erase: () => SecureStore.deleteItemAsync(TOKEN_KEY, THIS_PHONE_ONLY),
};

/** `active`, `inactive` (iOS, under a system panel) or `background`. Every `subscribe` returns its undoing. */
const appState = {
  current: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

const screenLock = {
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  unlock: async (prompt) => (await authenticateAsync(prompt)).success,
};

async function guardScreen() {
  await preventScreenCaptureAsync();
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(1);
}

export function containerAdapters(serverUrl) {
  // NetInfo would otherwise probe an address of Google's.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityTest: async (response) => response.ok });
  return {
    clock: { now: Date.now },
    keystore,
    prefsStorage: AsyncStorage,
    appState,
    network: {
      subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    clipboard: createClipboard(nativeContainer),
    screenLock,
    guardScreen,
    /** Those of `packages` that are installed, or null when the phone will not tell. */
    findInstalledApps: async (packages) => nativeContainer?.findInstalled(packages) ?? null,
  };
}
