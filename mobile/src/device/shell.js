import * as Linking from 'expo-linking';
import { BackHandler } from 'react-native';

/** Both give a function that stops listening. */
export const shellAdapters = () => ({
  /** Hears the address that the app was opened with, and each later one. */
  onLink(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  /** Takes over the system's Back. */
  onBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
});
