import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { authBrowserAdapters } from './authBrowser.js';
import { callAdapters } from './calls.js';
import { containerAdapters } from './container.js';
import { datePickerAdapters } from './datePicker.js';
import { documentPickerAdapters } from './documentPicker.js';
import { shellAdapters } from './shell.js';
import { socketAdapters } from './socket.js';
import { webViewAdapters } from './webView.js';

/** Everything that the app asks of the phone. The rest of the app sees only this object. */
export function createDevice() {
  const { serverUrl } = Constants.expoConfig.extra;
  return {
    serverUrl,
    name: Constants.deviceName,
    platform: Platform.OS,
    language: getLocales()[0].languageCode,
    appVersion: Constants.expoConfig.version,
    ...containerAdapters(serverUrl),
    ...shellAdapters(),
    ...socketAdapters(),
    ...authBrowserAdapters(),
    ...webViewAdapters(),
    ...documentPickerAdapters(),
    ...datePickerAdapters(),
    ...callAdapters(),
  };
}
