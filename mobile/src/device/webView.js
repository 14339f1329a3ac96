import { requireNativeModule } from 'expo';
import { BackHandler, Platform } from 'react-native';
import { ConfinedWebView } from './ConfinedWebView.js';

// iOS has no fence, and its web views keep their data in memory, where it ends with them.
const NOTHING_TO_DO = { fence: async () => {}, erase: async () => {} };

export function webViewAdapters() {
  const native = Platform.OS === 'android' ? requireNativeModule('InroBrowser') : NOTHING_TO_DO;
  return {
    browser: {
      WebView: ConfinedWebView,
      /** Cuts every web view off from all but these sources. Rejects where that cannot be done. */
      fence: (reachable) => native.fence(reachable),
      erase: () => native.erase(),
      /** Sends presses of Android's back button to `onPress` alone, until the returned function is called. */
      takeBackButton(onPress) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          onPress();
          return true;
        });
        return () => subscription.remove();
      },
    },
  };
}
